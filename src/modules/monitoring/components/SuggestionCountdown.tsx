import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {IllustratedMessage} from '@components/IllustratedMessage';
import {SuggestionRing} from './SuggestionRing';

interface SuggestionCountdownProps {
  remainingSeconds: number;
  onCancel: () => void;
}

export function SuggestionCountdown({
  remainingSeconds,
  onCancel,
}: SuggestionCountdownProps) {
  const {t} = useTranslation();
  // The first countdown value is the length of the measurement.
  const [totalSeconds] = useState(remainingSeconds);
  return (
    <>
      <IllustratedMessage
        illustration={
          <SuggestionRing
            progress={1 - remainingSeconds / totalSeconds}
            value={String(remainingSeconds)}
            accessibilityLabel={t('monitor.suggestion.measuring.remaining', {
              count: remainingSeconds,
            })}
          />
        }
        title={t('monitor.suggestion.measuring.title')}
        description={t('monitor.suggestion.measuring.description')}
      />
      <Button
        variant="tonal"
        label={t('common.actions.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
