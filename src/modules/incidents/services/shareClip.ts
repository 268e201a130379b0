import {formatFileTimestamp} from '@helpers/formatFileTimestamp';
import type {FileSystem} from '@nativeModules/FileSystem';
import type {NativeServices} from '@nativeModules/NativeServices';

const CLIP_MIME_TYPE = 'audio/mp4';

/**
 * Shares a copy that is named after `startedAt`. The receiving app can read it
 * after the sheet has closed, so it stays until the next share or deletion.
 */
export async function shareClip(
  clipPath: string,
  startedAt: string,
  {fileSystem, shareSheet}: Pick<NativeServices, 'fileSystem' | 'shareSheet'>,
): Promise<void> {
  const copyDirectory = getCopyDirectory(fileSystem);
  const copyPath = `${copyDirectory}/noise-clip_${formatFileTimestamp(startedAt)}.m4a`;
  await removeSharedClipCopy(fileSystem);
  await fileSystem.makeDirectory(copyDirectory);
  await fileSystem.copyFile(clipPath, copyPath);
  await shareSheet.shareFile({path: copyPath, mimeType: CLIP_MIME_TYPE});
}

export function removeSharedClipCopy(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getCopyDirectory(fileSystem));
}

function getCopyDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/shared-clip`;
}
