import {encodeWorkbook} from '../helpers/encodeWorkbook';
import {getExportFileName} from '../helpers/fileNames';
import type {CreateExportFile} from '../types/ExportRequest';
import {readExportLog} from './readExportLog';
import {writeExportFile} from './writeExportFile';

const MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export const createWorkbookFile: CreateExportFile = async (
  request,
  dependencies,
) => {
  const {i18n, native} = dependencies;
  const log = await readExportLog(request, dependencies);
  const base64 = encodeWorkbook(log.days, i18n.t);
  const path = await writeExportFile(
    {
      fileName: getExportFileName(log.range, 'xlsx'),
      peakBytes: base64.length * BYTES_PER_BASE64_CHARACTER,
      signal: request.signal,
      writeFile: targetPath =>
        native.fileSystem.writeBase64(targetPath, base64),
    },
    dependencies,
  );
  return {path, mimeType: MIME_TYPE};
};
