import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '@components/NoticeBanner';
import {useFormatters} from '@hooks/useFormatters';
import {toLevelDb} from '../helpers/toLevelDb';
import {useSettings} from '../hooks/useSettings';

const MAX_LEVEL_DBFS = 0;

/** Renders nothing while the recorder's maximum level can reach the threshold. */
export function UnreachableThresholdNotice() {
  const {t} = useTranslation();
  const {formatDecibels} = useFormatters();
  const {thresholdDb, calibrationOffsetDb} = useSettings();
  const maxLevelDb = toLevelDb(MAX_LEVEL_DBFS, calibrationOffsetDb);
  if (thresholdDb <= maxLevelDb) {
    return null;
  }

  return (
    <NoticeBanner
      severity="warning"
      title={t('settings.unreachableThreshold.title')}
      message={t('settings.unreachableThreshold.message', {
        maxLevel: formatDecibels(maxLevelDb, 0),
      })}
    />
  );
}
