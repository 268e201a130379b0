import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';
import {formatByteSize} from '@helpers/formatByteSize';
import {useFocusedValue} from '../hooks/useFocusedValue';
import {useMonitoringController} from '../hooks/useMonitoringController';

interface StorageBannerProps {
  onDeleteClips: () => void;
}

export function StorageBanner({onDeleteClips}: StorageBannerProps) {
  const {t} = useTranslation();
  const status = useFocusedValue(useMonitoringController().storageStatus$);
  if (status.level === 'sufficient') {
    return null;
  }

  const action = {label: t('monitor.storage.action'), onPress: onDeleteClips};
  if (status.level === 'full') {
    return (
      <NoticeBanner
        severity="error"
        title={t('monitor.storage.full.title')}
        message={t('monitor.storage.full.message')}
        action={action}
      />
    );
  }

  const count = status.hourCount;
  const freeSpace = formatByteSize(status.freeBytes);
  if (status.level === 'limited') {
    return (
      <NoticeBanner
        severity="info"
        title={t('monitor.storage.limited.title', {count})}
        message={t('monitor.storage.limited.message', {freeSpace})}
        action={action}
      />
    );
  }
  return (
    <NoticeBanner
      severity="warning"
      title={t('monitor.storage.low.title')}
      message={
        count === 0
          ? t('monitor.storage.low.underOneHour', {freeSpace})
          : t('monitor.storage.low.message', {freeSpace, count})
      }
      action={action}
    />
  );
}
