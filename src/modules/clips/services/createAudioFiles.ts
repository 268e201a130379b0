import type {FileEntry, FileSystem} from '@nativeModules/FileSystem';

const CLIP_DIRECTORY = 'clips';
const CAPTURE_DIRECTORY = 'capture';
const CAPTURE_EXTENSION = '.aac';

export interface StoredClip {
  audioUri: string;
  sizeBytes: number;
}

/** The locations of clips and captures in the document directory. */
export interface AudioFiles {
  createDirectories(): Promise<void>;
  /** The result is relative, because the iOS container path changes on update. */
  getAudioUri(incidentId: string): string;
  getClipPath(audioUri: string): string;
  getCapturePath(captureId: string): string;
  /** Where a clip is written before it is renamed. */
  getPartialClipPath(incidentId: string): string;
  listClips(): Promise<StoredClip[]>;
  /**
   * Removes partial clips and every capture that is not in use. No extraction
   * may run meanwhile.
   */
  removeTemporaryFiles(isInUse: (captureId: string) => boolean): Promise<void>;
}

export function createAudioFiles(fileSystem: FileSystem): AudioFiles {
  const clipDirectory = `${fileSystem.documentDirectory}/${CLIP_DIRECTORY}`;
  const captureDirectory = `${fileSystem.documentDirectory}/${CAPTURE_DIRECTORY}`;

  async function listFiles(directoryPath: string): Promise<FileEntry[]> {
    const hasDirectory = await fileSystem.exists(directoryPath);
    return hasDirectory ? fileSystem.listFiles(directoryPath) : [];
  }

  return {
    async createDirectories() {
      await fileSystem.makeDirectory(clipDirectory);
      await fileSystem.makeDirectory(captureDirectory);
    },
    getAudioUri: incidentId => `${CLIP_DIRECTORY}/${incidentId}.m4a`,
    getClipPath: audioUri => `${fileSystem.documentDirectory}/${audioUri}`,
    getCapturePath: captureId =>
      `${captureDirectory}/${captureId}${CAPTURE_EXTENSION}`,
    getPartialClipPath: incidentId => `${captureDirectory}/${incidentId}.part`,
    async listClips() {
      const files = await listFiles(clipDirectory);
      return files.map(({name, sizeBytes}) => ({
        audioUri: `${CLIP_DIRECTORY}/${name}`,
        sizeBytes,
      }));
    },
    async removeTemporaryFiles(isInUse) {
      for (const {name} of await listFiles(captureDirectory)) {
        if (!isInUse(name.replace(CAPTURE_EXTENSION, ''))) {
          await fileSystem.remove(`${captureDirectory}/${name}`);
        }
      }
    },
  };
}
