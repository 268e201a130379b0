import {skipToken, useQuery} from '@tanstack/react-query';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';

export function useGetClipExistsQuery(audioUri: string | null) {
  const {fileSystem} = useNativeServices();
  const audioFiles = useAudioFiles();
  return useQuery({
    queryKey: ['clipExists', audioUri],
    queryFn:
      audioUri === null
        ? skipToken
        : () => fileSystem.exists(audioFiles.getClipPath(audioUri)),
  });
}
