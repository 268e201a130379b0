import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppSlider} from '@components/AppSlider';
import {AppText} from '@components/AppText';
import {IconButton} from '@components/IconButton';
import {clamp} from '@helpers/clamp';
import type {SettingRange} from '../types/Settings';

/** From this font scale, the value moves under the title. */
const MIN_FONT_SCALE_FOR_STACKED_HEADING = 1.5;

interface SliderRowProps {
  title: string;
  description: string;
  range: SettingRange;
  value: number;
  formatValue: (value: number) => string;
  /** `value` with its unit spelled out, for a screen reader. */
  spokenValue: string;
  onChange: (value: number) => void;
}

/** A slider between two buttons that change its value by exactly one step. */
export function SliderRow({
  title,
  description,
  range,
  value,
  formatValue,
  spokenValue,
  onChange,
}: SliderRowProps) {
  const {t} = useTranslation();
  const isStacked =
    useWindowDimensions().fontScale >= MIN_FONT_SCALE_FOR_STACKED_HEADING;
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const {minimum, maximum, step} = range;
  const changeBy = (delta: number) =>
    onChange(clamp(value + delta, minimum, maximum));

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <View style={!isStacked && styles.heading}>
          <AppText variant="label" style={!isStacked && styles.fill}>
            {title}
          </AppText>
          <AppText variant="label" tone="brand" isTabular>
            {formatValue(draggedValue ?? value)}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          tone="brand"
          accessibilityLabel={t('settings.slider.decrease', {title})}
          isDisabled={value <= minimum}
          onPress={() => changeBy(-step)}
        />
        <View style={styles.fill}>
          <AppSlider
            {...range}
            value={value}
            accessibilityLabel={title}
            valueText={spokenValue}
            onDrag={setDraggedValue}
            onChange={onChange}
          />
        </View>
        <IconButton
          icon="plus"
          tone="brand"
          accessibilityLabel={t('settings.slider.increase', {title})}
          isDisabled={value >= maximum}
          onPress={() => changeBy(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: 12},
  text: {gap: 1},
  heading: {flexDirection: 'row', gap: 12},
  fill: {flex: 1},
  // The negative margins align the glyphs with the text above them.
  controls: {flexDirection: 'row', marginHorizontal: -14},
});
