import {useTranslation} from 'react-i18next';
import {Screen} from '@components/Screen';
import {StackHeader} from '@components/StackHeader';

export function IncidentDetailScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={t('common.screens.timeline')} />} />
  );
}
