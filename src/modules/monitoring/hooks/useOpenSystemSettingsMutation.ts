import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useNativeServices} from '@hooks/useNativeServices';

export function useOpenSystemSettingsMutation() {
  const {t} = useTranslation();
  const {permissions} = useNativeServices();
  return useMutation({
    mutationFn: () => permissions.openSettings(),
    onError: () => showToast('error', t('permission.openSettingsFailed')),
  });
}
