import {waitForForeground} from '@helpers/waitForForeground';
import type {SharedFile} from '@nativeModules/ShareSheet';
import type {ExportDependencies} from '../types/ExportDependencies';
import type {CreateExportFile, ExportRequest} from '../types/ExportRequest';
import {InsufficientSpaceError} from '../types/InsufficientSpaceError';

/** 'shared' includes a share sheet that the user closed without choosing. */
export type ExportResult =
  | {outcome: 'shared' | 'shareFailed' | 'cancelled'}
  | {outcome: 'insufficientSpace'; missingBytes: number};

/** Creates the file and opens the share sheet. Rejects for an unexpected error. */
export async function shareExportFile(
  createFile: CreateExportFile,
  request: ExportRequest,
  dependencies: ExportDependencies,
): Promise<ExportResult> {
  let file: SharedFile;
  try {
    file = await createFile(request, dependencies);
  } catch (error) {
    if (request.signal?.aborted) {
      return {outcome: 'cancelled'};
    }
    if (error instanceof InsufficientSpaceError) {
      return {outcome: 'insufficientSpace', missingBytes: error.missingBytes};
    }
    throw error;
  }
  // An app in the background cannot present the share sheet.
  await waitForForeground(dependencies.native.appLifecycle);
  if (request.signal?.aborted) {
    return {outcome: 'cancelled'};
  }

  try {
    await dependencies.native.shareSheet.shareFile(file);
    return {outcome: 'shared'};
  } catch (error) {
    dependencies.crashSink.report(error);
    return {outcome: 'shareFailed'};
  }
}
