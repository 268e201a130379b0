import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
}

/** For a query that failed. */
export function ErrorState({onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadError.title')}
      description={t('common.loadError.description')}
      action={
        <Button
          label={t('common.actions.retry')}
          variant="tonal"
          size="small"
          icon="refresh"
          onPress={onRetry}
        />
      }
    />
  );
}
