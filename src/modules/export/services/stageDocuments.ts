import {assertNotAborted} from '@helpers/assertNotAborted';
import {createFormatters} from '@helpers/createFormatters';
import {createThreadYielder} from '@helpers/createThreadYielder';
import {encodeWorkbook} from '../helpers/encodeWorkbook';
import {
  CHECKSUM_FILE_NAME,
  getExportFileName,
  REPORT_FILE_NAME,
} from '../helpers/fileNames';
import {createDayRenderer} from '../helpers/report/createDayRenderer';
import type {Html} from '../helpers/report/renderHtml';
import {renderReport} from '../helpers/report/renderReport';
import type {ExportDependencies} from '../types/ExportDependencies';
import type {ExportLog} from '../types/ExportLog';
import type {ReportContext} from '../types/ReportContext';
import type {StagedClip} from './stageClips';

interface StageDocumentsRequest {
  log: ExportLog;
  clips: StagedClip[];
  directory: string;
  signal: AbortSignal;
}

/** Writes the report, the workbook and the checksums of all other files. */
export async function stageDocuments(
  {log, clips, directory, signal}: StageDocumentsRequest,
  dependencies: ExportDependencies,
): Promise<void> {
  const {fileSystem} = dependencies.native;
  const context = createReportContext(log, clips, dependencies);
  const daySections = await renderDaySections(context, signal);
  await fileSystem.writeText(
    `${directory}/${REPORT_FILE_NAME}`,
    renderReport(context, daySections),
  );

  assertNotAborted(signal);
  const workbookFileName = getExportFileName(log.range, 'xlsx');
  await fileSystem.writeBase64(
    `${directory}/${workbookFileName}`,
    encodeWorkbook(log.days, context.t),
  );

  const documents = await Promise.all(
    [workbookFileName, REPORT_FILE_NAME].map(async path => ({
      path,
      sha256: await fileSystem.calculateSha256(`${directory}/${path}`),
    })),
  );
  await fileSystem.writeText(
    `${directory}/${CHECKSUM_FILE_NAME}`,
    [...clips, ...documents]
      .map(({sha256, path}) => `${sha256}  ${path}\n`)
      .join(''),
  );
  assertNotAborted(signal);
}

async function renderDaySections(
  context: ReportContext,
  signal: AbortSignal,
): Promise<Html[]> {
  const renderDay = createDayRenderer(context);
  const yieldThread = createThreadYielder(signal);
  const sections: Html[] = [];
  for (const day of context.log.days) {
    sections.push(renderDay(day));
    await yieldThread(day.rows.length);
  }
  return sections;
}

function createReportContext(
  log: ExportLog,
  clips: StagedClip[],
  {i18n, native, sessionRepository, settingsRepository}: ExportDependencies,
): ReportContext {
  return {
    log,
    clipPathById: new Map(clips.map(clip => [clip.incidentId, clip.path])),
    monitoredIntervals: sessionRepository.listMonitoredIntervals(log.range),
    settings: settingsRepository.settings$.getValue(),
    platform: native.deviceInfo.platform,
    timeZone: native.clock.getTimeZone(),
    createdAtMs: native.clock.getNowMs(),
    language: i18n.language,
    t: i18n.getFixedT(i18n.language),
    formatters: createFormatters(i18n),
  };
}
