import {useTranslation} from 'react-i18next';
import {Card} from '@components/Card';
import {Figure} from '@components/Figure';
import {FigureRow} from '@components/FigureRow';
import {useFormatters} from '@hooks/useFormatters';
import type {Incident} from '../types/Incident';

export function IncidentFigures({incident}: {incident: Incident}) {
  const {t} = useTranslation();
  const {formatDuration, formatLevel, formatTimeWithSeconds} = useFormatters();
  const unit = t('common.units.decibels');
  return (
    <Card>
      <FigureRow>
        <Figure
          label={t('incident.figures.peak')}
          value={formatLevel(incident.peakDb, 1)}
          unit={unit}
        />
        <Figure
          label={t('incident.figures.leq')}
          value={formatLevel(incident.leqDb, 1)}
          unit={unit}
        />
        <Figure
          label={t('incident.figures.threshold')}
          value={formatLevel(incident.thresholdDb)}
          unit={unit}
        />
        <Figure
          label={t('incident.figures.start')}
          value={formatTimeWithSeconds(incident.startedAt)}
          size="small"
        />
        <Figure
          label={t('incident.figures.end')}
          value={formatTimeWithSeconds(incident.endedAt)}
          size="small"
        />
        <Figure
          label={t('incident.figures.duration')}
          value={formatDuration(incident.durationMs)}
          size="small"
        />
      </FigureRow>
    </Card>
  );
}
