import {useTranslation} from 'react-i18next';
import {Card} from '@components/Card';
import {ExplanationRow} from '@components/ExplanationRow';
import type {LocalDate} from '@helpers/localDate';
import {useGetLastSessionQuery} from '../hooks/useGetLastSessionQuery';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';
import {LastSessionCard} from './LastSessionCard';

interface IdleCardProps {
  onOpenDate: (date: LocalDate) => void;
}

/** While idle: the last session, or advice if there has been none. */
export function IdleCard({onOpenDate}: IdleCardProps) {
  const {t} = useTranslation();
  const {phase} = useMonitoringStatus();
  const {data: session} = useGetLastSessionQuery();
  if (phase !== 'idle' || session === undefined) {
    return null;
  }
  if (session) {
    return <LastSessionCard session={session} onOpenDate={onOpenDate} />;
  }
  return (
    <Card>
      <ExplanationRow
        marker="weather-night"
        title={t('monitor.firstUse.title')}
        description={t('monitor.firstUse.description')}
      />
    </Card>
  );
}
