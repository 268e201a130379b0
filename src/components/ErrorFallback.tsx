import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface ErrorFallbackProps {
  onContinue: () => void;
}

export function ErrorFallback({onContinue}: ErrorFallbackProps) {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('common.renderError.continue')} onPress={onContinue} />
      }>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.renderError.title')}
        description={t('common.renderError.description')}
      />
    </Screen>
  );
}
