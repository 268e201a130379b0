import {useState} from 'react';
import {useToday} from '@hooks/useToday';
import {resolveRange} from '../helpers/resolveRange';
import type {ExportSelection} from '../types/ExportLog';
import type {RangeChoice} from '../types/RangeChoice';
import {useGetRecordedRangeQuery} from './useGetRecordedRangeQuery';

export type ExportSelectionState = ReturnType<typeof useExportSelection>;

export function useExportSelection() {
  const today = useToday();
  const {data: recordedRange} = useGetRecordedRangeQuery();
  const [choice, setChoice] = useState<RangeChoice>({preset: 'all'});
  const [includesUntagged, setIncludesUntagged] = useState(true);
  const selection: ExportSelection = {
    range: resolveRange(choice, recordedRange, today),
    includesUntagged,
  };

  return {
    selection,
    preset: choice.preset,
    hasRecords: recordedRange !== null,
    // A record is after today if the clock or the time zone was set back.
    maximumDate:
      recordedRange && recordedRange.to > today ? recordedRange.to : today,
    setChoice,
    setIncludesUntagged,
  };
}
