import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';

export function ListeningPausedNotice() {
  const {t} = useTranslation();
  return (
    <NoticeBanner
      severity="warning"
      icon="microphone-off"
      message={t('incident.player.listeningPaused')}
    />
  );
}
