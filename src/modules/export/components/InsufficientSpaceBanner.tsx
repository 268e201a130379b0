import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';
import {useFormatters} from '@hooks/useFormatters';
import {MEGABYTE} from '@modules/clips/helpers/storageLimits';

interface InsufficientSpaceBannerProps {
  missingBytes: number;
  onDismiss: () => void;
}

export function InsufficientSpaceBanner({
  missingBytes,
  onDismiss,
}: InsufficientSpaceBannerProps) {
  const {t} = useTranslation();
  const {formatByteSize} = useFormatters();
  const size = formatByteSize(Math.ceil(missingBytes / MEGABYTE) * MEGABYTE);
  return (
    <NoticeBanner
      severity="warning"
      title={t('export.errors.insufficientSpace.title')}
      message={t('export.errors.insufficientSpace.message', {size})}
      onDismiss={onDismiss}
    />
  );
}
