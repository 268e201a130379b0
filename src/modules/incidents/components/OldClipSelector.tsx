import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {ErrorState} from '@components/ErrorState';
import {LoadingState} from '@components/LoadingState';
import {NoticeBanner} from '@components/NoticeBanner';
import {useFormatters} from '@hooks/useFormatters';
import {useToday} from '@hooks/useToday';
import {SliderRow} from '@modules/settings/components/SliderRow';
import {selectOldClips} from '../helpers/selectOldClips';
import {sumClipBytes} from '../helpers/sumClipBytes';
import {useGetIncidentClipsQuery} from '../hooks/useGetIncidentClipsQuery';
import type {ClipSelection} from '../types/IncidentClip';

const AGE_RANGE_DAYS = {minimum: 1, maximum: 365, step: 1};
const DEFAULT_AGE_DAYS = 30;

interface OldClipSelectorProps {
  onSelect: (selection: ClipSelection) => void;
}

export function OldClipSelector({onSelect}: OldClipSelectorProps) {
  const {t} = useTranslation();
  const {formatByteSize, formatDate} = useFormatters();
  const today = useToday();
  const {data: clips, isError, refetch} = useGetIncidentClipsQuery();
  const [maxAgeDays, setMaxAgeDays] = useState(DEFAULT_AGE_DAYS);
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!clips) {
    return <LoadingState />;
  }

  const selection = selectOldClips(clips, maxAgeDays, today);
  const date = formatDate(selection.cutoffDate);
  const isEmpty = selection.clips.length === 0;
  const formatDays = (count: number) =>
    t('settings.storage.deletion.days', {count});

  return (
    <>
      <SliderRow
        title={t('settings.storage.deletion.age.title')}
        description={t('settings.storage.deletion.age.description')}
        range={AGE_RANGE_DAYS}
        value={maxAgeDays}
        formatValue={formatDays}
        spokenValue={formatDays(maxAgeDays)}
        onChange={setMaxAgeDays}
      />
      {isEmpty ? (
        <NoticeBanner
          severity="info"
          title={t('settings.storage.deletion.none')}
          message={t('settings.storage.deletion.noneRecordedBefore', {date})}
        />
      ) : (
        <NoticeBanner
          severity="info"
          icon="waveform"
          title={t('settings.storage.deletion.summary', {
            count: selection.clips.length,
            size: formatByteSize(sumClipBytes(selection.clips)),
          })}
          message={t('settings.storage.deletion.recordedBefore', {date})}
        />
      )}
      <Button
        label={t('settings.storage.deletion.review')}
        variant="destructive"
        icon="trash-can-outline"
        isDisabled={isEmpty}
        onPress={() => onSelect(selection)}
      />
    </>
  );
}
