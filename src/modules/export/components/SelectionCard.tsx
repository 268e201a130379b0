import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/Card';
import {Divider} from '@components/Divider';
import {SwitchRow} from '@components/SwitchRow';
import {CARD_PADDING} from '@styles/metrics';
import {moveRangeBound} from '../helpers/moveRangeBound';
import type {ExportSelectionState} from '../hooks/useExportSelection';
import {DateField} from './DateField';
import {RangePresetTabs} from './RangePresetTabs';

const BOUNDS = ['from', 'to'] as const;

interface SelectionCardProps {
  state: ExportSelectionState;
  /** Keeps the selection equal to that of a running export. */
  isDisabled: boolean;
}

export function SelectionCard({state, isDisabled}: SelectionCardProps) {
  const {t} = useTranslation();
  const {range, includesUntagged} = state.selection;
  return (
    <Card
      padding="rows"
      aria-hidden={isDisabled}
      style={isDisabled && styles.disabled}>
      <View style={styles.range}>
        <RangePresetTabs
          selectedPreset={state.preset}
          onSelect={preset => state.setChoice({preset})}
        />
        <View style={styles.dates}>
          {BOUNDS.map(bound => (
            <DateField
              key={bound}
              label={t(`export.range.${bound}.label`)}
              pickerTitle={t(`export.range.${bound}.pickerTitle`)}
              date={range[bound]}
              maximumDate={state.maximumDate}
              onChange={date =>
                state.setChoice({
                  preset: null,
                  range: moveRangeBound(range, bound, date),
                })
              }
            />
          ))}
        </View>
      </View>
      <Divider />
      <SwitchRow
        title={t('export.includeUntagged')}
        value={includesUntagged}
        onValueChange={state.setIncludesUntagged}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  range: {gap: 12, paddingTop: CARD_PADDING, paddingBottom: 12},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
});
