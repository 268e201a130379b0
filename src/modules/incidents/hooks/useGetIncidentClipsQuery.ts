import {useQuery} from '@tanstack/react-query';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {listIncidentClips} from '../services/listIncidentClips';
import {INCIDENTS_QUERY_KEY} from '../types/queryKeys';
import {useIncidentRepository} from './useIncidentRepository';

export function useGetIncidentClipsQuery() {
  const audioFiles = useAudioFiles();
  const incidentRepository = useIncidentRepository();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'clips'],
    queryFn: ({signal}) =>
      listIncidentClips({audioFiles, incidentRepository}, signal),
    // A cached list would offer clips that have been deleted since.
    gcTime: 0,
    structuralSharing: false,
  });
}
