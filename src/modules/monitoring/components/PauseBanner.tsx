import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';
import {useFormatPastTime} from '../hooks/useFormatPastTime';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';

export function PauseBanner() {
  const {t} = useTranslation();
  const formatPastTime = useFormatPastTime();
  const status = useMonitoringStatus();
  if (status.phase !== 'paused') {
    return null;
  }
  if (status.reason === 'playback') {
    return (
      <NoticeBanner
        severity="info"
        icon="volume-high"
        title={t('monitor.pause.playbackTitle')}
        message={t('monitor.pause.playback')}
      />
    );
  }
  return (
    <NoticeBanner
      severity="warning"
      icon="pause-circle-outline"
      title={t('monitor.pause.title', {
        time: formatPastTime(status.pauseStartMs),
      })}
      message={t(`monitor.pause.${status.reason}`)}
    />
  );
}
