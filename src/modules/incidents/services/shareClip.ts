import {format} from 'date-fns/format';
import type {NativeServices} from '@nativeModules/NativeServices';

const COPY_DIRECTORY = 'shared-clip';
const CLIP_MIME_TYPE = 'audio/mp4';

/**
 * Shares a copy that is named after `startedAt`. The receiving app can read it
 * after the sheet has closed, so it stays until the next call replaces it.
 */
export async function shareClip(
  clipPath: string,
  startedAt: string,
  {fileSystem, shareSheet}: Pick<NativeServices, 'fileSystem' | 'shareSheet'>,
): Promise<void> {
  const copyDirectory = `${fileSystem.cacheDirectory}/${COPY_DIRECTORY}`;
  const copyPath = `${copyDirectory}/noise-clip_${format(startedAt, 'yyyy-MM-dd_HH-mm-ss')}.m4a`;
  await fileSystem.remove(copyDirectory);
  await fileSystem.makeDirectory(copyDirectory);
  await fileSystem.copyFile(clipPath, copyPath);
  await shareSheet.shareFile({path: copyPath, mimeType: CLIP_MIME_TYPE});
}
