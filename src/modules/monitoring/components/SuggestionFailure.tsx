import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {ConcentricIcon} from '@components/ConcentricIcon';
import {IllustratedMessage} from '@components/IllustratedMessage';
import {useAnnouncement} from '@hooks/useAnnouncement';

interface SuggestionFailureProps {
  onRetry: () => void;
}

export function SuggestionFailure({onRetry}: SuggestionFailureProps) {
  const {t} = useTranslation();
  const title = t('monitor.suggestion.failed.title');
  useAnnouncement(title);
  return (
    <>
      <IllustratedMessage
        illustration={<ConcentricIcon name="microphone-off" tone="error" />}
        title={title}
        description={t('monitor.suggestion.failed.description')}
      />
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </>
  );
}
