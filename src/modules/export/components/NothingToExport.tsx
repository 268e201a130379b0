import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {EmptyState} from '@components/EmptyState';
import {NoticeBanner} from '@components/NoticeBanner';

const ICON = 'file-search-outline';
/** Window height divided by font scale. Below it, the illustration would hide the text. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

interface NothingToExportProps {
  reason: 'noRecords' | 'noneInRange' | 'allUntagged';
}

export function NothingToExport({reason}: NothingToExportProps) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const title = t('export.empty.title');
  const description = t(`export.empty.${reason}`);

  return height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION ? (
    <EmptyState icon={ICON} title={title} description={description} />
  ) : (
    <NoticeBanner
      severity="info"
      icon={ICON}
      title={title}
      message={description}
    />
  );
}
