import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {LevelChart} from '@components/LevelChart/LevelChart';
import {useFormatters} from '@hooks/useFormatters';
import {toLevelPoints} from '../helpers/toLevelPoints';
import {useGetLevelSamplesQuery} from '../hooks/useGetLevelSamplesQuery';
import type {Incident} from '../types/Incident';

/** `children` overlay the plot, which spans startedAt to endedAt. */
export function IncidentLevelChart({
  incident,
  children,
}: PropsWithChildren<{incident: Incident}>) {
  const {t} = useTranslation();
  const {formatDecibels, formatDuration, formatTimeWithSeconds} =
    useFormatters();
  const {id, startedAt, endedAt, durationMs, peakDb, thresholdDb} = incident;
  const {data: levelSamples, isPending} = useGetLevelSamplesQuery(id);
  const points = useMemo(
    () => toLevelPoints(levelSamples ?? [], durationMs),
    [durationMs, levelSamples],
  );

  return (
    <LevelChart
      points={points}
      startMs={0}
      endMs={durationMs}
      thresholdDb={thresholdDb}
      xLabels={[startedAt, endedAt].map(formatTimeWithSeconds)}
      placeholder={isPending ? undefined : t('incident.chart.unavailable')}
      accessibilityLabel={t('incident.chart.label', {
        duration: formatDuration(durationMs),
        peak: formatDecibels(peakDb, 1),
        threshold: formatDecibels(thresholdDb),
      })}>
      {children}
    </LevelChart>
  );
}
