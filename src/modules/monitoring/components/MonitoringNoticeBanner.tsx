import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';
import {useNativeServices} from '@hooks/useNativeServices';
import {useFocusedValue} from '../hooks/useFocusedValue';
import {useFormatPastTime} from '../hooks/useFormatPastTime';
import {useMonitoringController} from '../hooks/useMonitoringController';
import {useOpenSystemSettingsMutation} from '../hooks/useOpenSystemSettingsMutation';

interface MonitoringNoticeBannerProps {
  onRequestAccess: () => void;
}

export function MonitoringNoticeBanner({
  onRequestAccess,
}: MonitoringNoticeBannerProps) {
  const {t} = useTranslation();
  const {platform} = useNativeServices().deviceInfo;
  const formatPastTime = useFormatPastTime();
  const {mutate: openSystemSettings} = useOpenSystemSettingsMutation();
  const {notice$, dismissNotice} = useMonitoringController();
  const notice = useFocusedValue(notice$);
  if (!notice) {
    return null;
  }
  if (notice.kind === 'saveFailed') {
    return (
      <NoticeBanner
        severity="error"
        title={t('monitor.notice.saveFailed.title')}
        message={t('monitor.notice.saveFailed.message')}
      />
    );
  }

  const title = t('monitor.notice.endedTitle', {
    time: formatPastTime(notice.endedAtMs),
  });
  if (notice.kind === 'permissionRevoked') {
    return (
      <NoticeBanner
        severity="error"
        icon="microphone-off"
        title={title}
        message={t('monitor.notice.permissionRevoked.message')}
        action={{
          label: t('monitor.notice.permissionRevoked.action'),
          onPress: onRequestAccess,
        }}
        onDismiss={dismissNotice}
      />
    );
  }
  return (
    <NoticeBanner
      severity="warning"
      title={title}
      message={t(`monitor.notice.endedBySystem.${platform}`)}
      action={
        platform === 'android'
          ? {label: t('permission.openSettings'), onPress: openSystemSettings}
          : undefined
      }
      onDismiss={dismissNotice}
    />
  );
}
