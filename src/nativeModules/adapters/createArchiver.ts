import {BEST_SPEED, subscribe, zip} from 'react-native-zip-archive';
import type {Archiver} from '../Archiver';
import type {FileSystem} from '../FileSystem';

export function createArchiver(fileSystem: FileSystem): Archiver {
  return {
    async createZip({sourceDirectory, targetPath, onProgress, signal}) {
      // Android would add the entries to an archive that is already there.
      await fileSystem.remove(targetPath);
      const subscription = subscribe(({progress}) => onProgress(progress));
      try {
        // AAC audio is already compressed, so higher levels only cost time.
        await zip(sourceDirectory, targetPath, {
          compressionLevel: BEST_SPEED,
          signal,
        });
      } finally {
        subscription.remove();
      }
    },
  };
}
