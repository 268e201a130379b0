import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useNativeServices} from '@hooks/useNativeServices';

export function useRequestMicrophoneMutation() {
  const {t} = useTranslation();
  const {permissions} = useNativeServices();
  return useMutation({
    mutationFn: () => permissions.requestMicrophone(),
    onError: () => showToast('error', t('permission.requestFailed')),
  });
}
