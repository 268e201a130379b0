import {useQuery} from '@tanstack/react-query';
import {useNativeServices} from '@hooks/useNativeServices';
import {useAudioFiles} from '@modules/clips/hooks/useAudioFiles';
import {sumClipBytes} from '../helpers/sumClipBytes';
import {INCIDENTS_QUERY_KEY} from '../types/queryKeys';

/** Lists every clip file, so enable it only while the result is on screen. */
export function useGetStorageUsageQuery(isEnabled: boolean) {
  const audioFiles = useAudioFiles();
  const {fileSystem} = useNativeServices();
  return useQuery({
    queryKey: [INCIDENTS_QUERY_KEY, 'storageUsage'],
    queryFn: async () => {
      const clips = await audioFiles.listClips();
      return {
        clipCount: clips.length,
        usedBytes: sumClipBytes(clips),
        freeBytes: await fileSystem.getFreeBytes(),
      };
    },
    enabled: isEnabled,
    // Other apps change the free space.
    staleTime: 0,
  });
}
