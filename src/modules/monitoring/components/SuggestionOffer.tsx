import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {IllustratedMessage} from '@components/IllustratedMessage';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useFormatters} from '@hooks/useFormatters';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {useUpdateSettings} from '@modules/settings/hooks/useUpdateSettings';
import {SuggestionRing} from './SuggestionRing';

interface SuggestionOfferProps {
  medianDb: number;
  thresholdDb: number;
  onClose: () => void;
}

export function SuggestionOffer({
  medianDb,
  thresholdDb,
  onClose,
}: SuggestionOfferProps) {
  const {t} = useTranslation();
  const {formatDecibels, formatLevel} = useFormatters();
  const currentThresholdDb = useSettings().thresholdDb;
  const updateSettings = useUpdateSettings();
  const title = t('monitor.suggestion.offered.title');
  const threshold = formatDecibels(thresholdDb);
  useAnnouncement(`${title}, ${threshold}`);

  function acceptSuggestion() {
    updateSettings({thresholdDb});
    onClose();
  }

  return (
    <>
      <IllustratedMessage
        illustration={
          <SuggestionRing
            progress={1}
            value={formatLevel(thresholdDb)}
            unit={t('common.units.decibels')}
            accessibilityLabel={threshold}
          />
        }
        title={title}
        description={t('monitor.suggestion.offered.description', {
          median: formatDecibels(medianDb),
        })}
      />
      <Button
        label={t('monitor.suggestion.offered.accept', {threshold})}
        onPress={acceptSuggestion}
      />
      {thresholdDb !== currentThresholdDb && (
        <Button
          variant="text"
          label={t('monitor.suggestion.offered.decline', {
            threshold: formatDecibels(currentThresholdDb),
          })}
          onPress={onClose}
        />
      )}
    </>
  );
}
