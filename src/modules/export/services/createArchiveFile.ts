import {estimateArchiveBytes} from '../helpers/estimateArchiveBytes';
import {getExportFileName} from '../helpers/fileNames';
import type {CreateExportFile, ExportProgress} from '../types/ExportRequest';
import {readExportLog} from './readExportLog';
import {stageClips} from './stageClips';
import {stageDocuments} from './stageDocuments';
import {writeExportFile} from './writeExportFile';

const MIME_TYPE = 'application/zip';
/** The staged files and the ZIP exist together. 10% is for the estimate's error. */
const PEAK_BYTES_FACTOR = 2.2;

/**
 * The part of the total progress that each stage covers. Compression gets a
 * small part, because Android reports the whole clip directory as one step.
 */
const STAGE_SPANS = {
  reading: {start: 0, end: 0.05},
  copyingClips: {start: 0.05, end: 0.7},
  writingDocuments: {start: 0.7, end: 0.8},
  compressing: {start: 0.8, end: 1},
};

export const createArchiveFile: CreateExportFile = async (
  request,
  dependencies,
) => {
  const {signal = new AbortController().signal} = request;

  /** Returns the progress listener of `stage`. */
  function beginStage(stage: ExportProgress['stage']) {
    const {start, end} = STAGE_SPANS[stage];
    const reportProgress = (stageFraction: number) =>
      request.onProgress?.({
        stage,
        fraction: start + (end - start) * stageFraction,
      });
    reportProgress(0);
    return reportProgress;
  }

  beginStage('reading');
  const log = await readExportLog(request, dependencies);

  async function writeFile(targetPath: string, stagingDirectory: string) {
    const directory = `${stagingDirectory}/contents`;
    await dependencies.native.fileSystem.makeDirectory(directory);
    const clips = await stageClips(
      {log, directory, signal, onProgress: beginStage('copyingClips')},
      dependencies,
    );
    beginStage('writingDocuments');
    await stageDocuments({log, clips, directory, signal}, dependencies);
    await dependencies.native.archiver.createZip({
      sourceDirectory: directory,
      targetPath,
      onProgress: beginStage('compressing'),
      signal,
    });
  }

  const path = await writeExportFile(
    {
      fileName: getExportFileName(log.range, 'zip'),
      peakBytes: estimateArchiveBytes(log.summary) * PEAK_BYTES_FACTOR,
      signal,
      writeFile,
    },
    dependencies,
  );
  return {path, mimeType: MIME_TYPE};
};
