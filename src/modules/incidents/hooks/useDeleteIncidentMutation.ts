import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {deleteIncident} from '../services/deleteIncident';
import {useIncidentRepository} from './useIncidentRepository';

export function useDeleteIncidentMutation(incidentId: string) {
  const {t} = useTranslation();
  const {fileSystem} = useNativeServices();
  const audioFiles = useAudioFiles();
  const incidentRepository = useIncidentRepository();
  return useMutation({
    mutationFn: () =>
      deleteIncident(incidentId, {audioFiles, fileSystem, incidentRepository}),
    onSuccess: () => showToast('success', t('incident.delete.succeeded')),
    onError: () => showToast('error', t('incident.delete.failed')),
  });
}
