import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {EmptyState} from '@components/EmptyState';

export function IncidentNotFound({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('incident.notFound.title')}
      description={t('incident.notFound.description')}
      action={
        <Button
          label={t('incident.notFound.back')}
          variant="tonal"
          size="small"
          onPress={onBack}
        />
      }
    />
  );
}
