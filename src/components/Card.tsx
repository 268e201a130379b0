import {StyleSheet, View, type ViewProps} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {CARD_PADDING, CARD_RADIUS} from '@styles/metrics';

interface CardProps extends ViewProps {
  /** `rows` is for ListRow and SwitchRow, which have vertical padding of their own. */
  padding?: 'default' | 'rows' | 'none';
}

export function Card({padding = 'default', style, ...viewProps}: CardProps) {
  const {background} = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        paddingStyles[padding],
        {backgroundColor: background.card},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS},
});

const paddingStyles = StyleSheet.create({
  default: {padding: CARD_PADDING},
  rows: {paddingHorizontal: CARD_PADDING},
  none: {},
});
