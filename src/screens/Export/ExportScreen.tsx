import {useTranslation} from 'react-i18next';
import {Screen} from '@components/Screen';
import {StackHeader} from '@components/StackHeader';

export function ExportScreen() {
  const {t} = useTranslation();
  return <Screen header={<StackHeader title={t('common.screens.export')} />} />;
}
