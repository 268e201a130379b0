import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {FontScaleLimit} from '@components/FontScaleLimit';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {useAppTheme} from '@hooks/useAppTheme';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {RANGE_PRESETS, type RangePreset} from '../types/RangeChoice';

interface RangePresetTabsProps {
  /** Null for a custom range. */
  selectedPreset: RangePreset | null;
  onSelect: (preset: RangePreset) => void;
}

export function RangePresetTabs({
  selectedPreset,
  onSelect,
}: RangePresetTabsProps) {
  const {t} = useTranslation();
  const {background, border} = useAppTheme();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('export.range.label')}
      style={[styles.capsule, {borderColor: border.divider}]}>
      {RANGE_PRESETS.map(preset => {
        const isSelected = preset === selectedPreset;
        const label = t(`export.range.presets.${preset}`);
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(preset)}
            style={[
              styles.tab,
              preset === 'all' && styles.wideTab,
              isSelected && {backgroundColor: background.tonal},
            ]}>
            {isSelected && <Icon name="check" size={16} tone="onTonal" />}
            <FontScaleLimit>
              <AppText
                variant="labelSmall"
                tone={isSelected ? 'onTonal' : 'primary'}
                isCentered
                style={styles.label}>
                {label}
              </AppText>
            </FontScaleLimit>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
    overflow: 'hidden',
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    // With large text, the check mark moves above the label.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 4,
  },
  wideTab: {flex: 1.4},
  label: {flexShrink: 1},
});
