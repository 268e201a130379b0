import {useTranslation} from 'react-i18next';
import {useFormatters} from '@hooks/useFormatters';
import {useSettings} from '../hooks/useSettings';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {SETTING_RANGES} from '../types/Settings';
import {SliderRow} from './SliderRow';

/** `divisor` converts the stored value to `unit`. */
const SPOKEN_UNITS = {
  thresholdDb: {unit: 'decibels', divisor: 1},
  minEventMs: {unit: 'seconds', divisor: 1000},
  hangMs: {unit: 'seconds', divisor: 1000},
  maxClipMs: {unit: 'minutes', divisor: 60_000},
  calibrationOffsetDb: {unit: 'decibels', divisor: 1},
} as const;

interface RangeSettingRowProps {
  name: keyof typeof SETTING_RANGES;
}

export function RangeSettingRow({name}: RangeSettingRowProps) {
  const {t} = useTranslation();
  const {formatDecibels, formatDuration} = useFormatters();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const {unit, divisor} = SPOKEN_UNITS[name];

  function formatValue(value: number): string {
    if (unit !== 'decibels') {
      return formatDuration(value);
    }
    const sign = name === 'calibrationOffsetDb' && value > 0 ? '+' : '';
    return sign + formatDecibels(value);
  }

  return (
    <SliderRow
      title={t(`settings.ranges.${name}.title`)}
      description={t(`settings.ranges.${name}.description`)}
      range={SETTING_RANGES[name]}
      value={settings[name]}
      formatValue={formatValue}
      spokenValue={t(`settings.spokenUnits.${unit}`, {
        count: settings[name] / divisor,
      })}
      onChange={value => updateSettings({[name]: value})}
    />
  );
}
