// Under the React Native preset, the main entry resolves uuid to an ES module.
import {Workbook} from 'exceljs/dist/exceljs.bare';
import {strFromU8, unzipSync} from 'fflate';
import {createArchiveFile} from '@modules/export/services/createArchiveFile';
import {createWorkbookFile} from '@modules/export/services/createWorkbookFile';
import {createIncident} from './createIncident';
import {launchServices} from './launchServices';

/** Launches the app with one incident, without audio, for each set of overrides. */
export async function launchWithIncidents(overridesList, options = {}) {
  const app = await launchServices(options);
  overridesList.forEach(overrides =>
    app.incidentRepository.addIncident(createIncident(overrides), []),
  );
  return app;
}

/** The default request selects all records. */
export function createExportRequest(app, overrides = {}) {
  const range = app.incidentRepository.getDateRange();
  return {range, includesUntagged: true, ...overrides};
}

export async function exportWorkbook(app, overrides = {}) {
  const request = createExportRequest(app, overrides);
  const {path} = await createWorkbookFile(request, app);
  return readWorkbook(app.device.fileSystem.readBytes(path));
}

/** Returns the archive's files by path, and the text of report.html. */
export async function exportArchive(app, overrides = {}) {
  const request = createExportRequest(app, overrides);
  const {path} = await createArchiveFile(request, app);
  const files = unzipSync(app.device.fileSystem.readBytes(path));
  return {files, report: strFromU8(files['report.html'])};
}

/** Reads with ExcelJS, which shares no code with the SheetJS writer. */
export async function readWorkbook(bytes) {
  const workbook = await new Workbook().xlsx.load(bytes);
  const [incidents, summary] = workbook.worksheets.map(readSheet);
  const sheetNames = workbook.worksheets.map(sheet => sheet.name);
  return {sheetNames, incidents, summary};
}

/** Each row maps a header to its value, with dates and times as displayed. */
function readSheet(worksheet) {
  const headers = worksheet.getRow(1).values.slice(1);
  const rows = (worksheet.getRows(2, worksheet.rowCount - 1) ?? []).map(row =>
    Object.fromEntries(
      headers.map((header, index) => [
        header,
        readCell(row.getCell(index + 1)),
      ]),
    ),
  );
  return {worksheet, headers, rows};
}

/** ExcelJS returns the serial number of a date or time cell as a UTC Date. */
function readCell({value, numFmt}) {
  switch (numFmt) {
    case 'yyyy-mm-dd':
      return value.toISOString().slice(0, 10);
    case 'hh:mm:ss':
      return value.toISOString().slice(11, 19);
    default:
      return value;
  }
}
