import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {shareClip} from '../services/shareClip';

interface ShareClipRequest {
  audioUri: string;
  startedAt: string;
}

export function useShareClipMutation() {
  const {t} = useTranslation();
  const native = useNativeServices();
  const audioFiles = useAudioFiles();
  return useMutation({
    mutationFn: ({audioUri, startedAt}: ShareClipRequest) =>
      shareClip(audioFiles.getClipPath(audioUri), startedAt, native),
    onError: () => showToast('error', t('incident.share.failed')),
  });
}
