import {useMutation} from '@tanstack/react-query';
import {useCrashSink} from '@hooks/useCrashSink';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {deleteClips} from '../services/deleteClips';
import type {IncidentClip} from '../types/IncidentClip';
import {useIncidentRepository} from './useIncidentRepository';

export function useDeleteClipsMutation() {
  const audioFiles = useAudioFiles();
  const {fileSystem} = useNativeServices();
  const incidentRepository = useIncidentRepository();
  const crashSink = useCrashSink();
  return useMutation({
    mutationFn: (clips: IncidentClip[]) =>
      deleteClips(clips, {
        audioFiles,
        fileSystem,
        incidentRepository,
        crashSink,
      }),
  });
}
