import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

export interface RowTextProps {
  title: string;
  description?: string;
}

/** The title and description of a row. It takes the row's free width. */
export function RowText({title, description}: RowTextProps) {
  return (
    <View style={styles.text}>
      <AppText variant="label">{title}</AppText>
      {description !== undefined && (
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
});
