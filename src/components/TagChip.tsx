import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '@hooks/useAppTheme';
import {AppText} from './AppText';

interface TagChipProps {
  label: string;
}

export function TagChip({label}: TagChipProps) {
  const {background} = useAppTheme();
  return (
    <View style={[styles.chip, {backgroundColor: background.tonal}]}>
      <AppText variant="captionMedium" tone="onTonal">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 4,
  },
});
