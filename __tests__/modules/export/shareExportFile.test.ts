import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import {createArchiveFile} from '@modules/export/services/createArchiveFile';
import {createWorkbookFile} from '@modules/export/services/createWorkbookFile';
import {shareExportFile} from '@modules/export/services/shareExportFile';
import {flushPromises} from '../../../dev/fakes/flushPromises';
import {addIncidentWithClip} from '../../../test/addIncidentWithClip';
import {
  createExportRequest,
  launchWithIncidents,
} from '../../../test/exportFiles';
import {launchServices, startMonitoring} from '../../../test/launchServices';

const WORKBOOK_PATH = '/cache/exports/noise-log_2026-03-10_2026-03-10.xlsx';
const ARCHIVE_PATH = '/cache/exports/noise-log_2026-03-10_2026-03-10.zip';

function shareWorkbook(app) {
  return shareExportFile(createWorkbookFile, createExportRequest(app), app);
}

function shareArchive(app, overrides = {}) {
  return shareExportFile(
    createArchiveFile,
    createExportRequest(app, overrides),
    app,
  );
}

function cancelArchiveAt(app, cancelledStage: string) {
  const controller = new AbortController();
  return shareArchive(app, {
    signal: controller.signal,
    onProgress: ({stage}) => stage === cancelledStage && controller.abort(),
  });
}

function listCachePaths(app) {
  return app.device.fileSystem.listPaths('/cache');
}

/** Adds a clip of about 1 MB, and returns its size. */
async function addLongClip(app) {
  const {audioUri} = await addIncidentWithClip(app, {
    durationMs: 120_000,
  });
  return app.device.fileSystem.getFileSizeBytes(
    app.audioFiles.getClipPath(audioUri),
  );
}

describe('the cache', () => {
  test('keeps the file after sharing', async () => {
    const app = await launchWithIncidents([{}]);

    await shareWorkbook(app);

    expect(listCachePaths(app)).toEqual([WORKBOOK_PATH]);
  });

  test('keeps the file when sharing fails', async () => {
    const app = await launchWithIncidents([{}]);
    app.device.shareSheet.failNextShare();

    await shareWorkbook(app);

    expect(listCachePaths(app)).toEqual([WORKBOOK_PATH]);
  });

  test('holds only the newer of two exports', async () => {
    const app = await launchWithIncidents([{}]);
    await shareWorkbook(app);

    await shareArchive(app);

    expect(listCachePaths(app)).toEqual([ARCHIVE_PATH]);
  });

  test('holds only the previous export after a cancelled one', async () => {
    const app = await launchWithIncidents([{}]);
    await shareWorkbook(app);

    await cancelArchiveAt(app, 'compressing');

    expect(listCachePaths(app)).toEqual([WORKBOOK_PATH]);
  });

  test('holds no staged file after the archiver fails', async () => {
    const app = await launchWithIncidents([{}]);
    app.device.archiver.failNextZip(new Error('ZipException'));

    await expect(shareArchive(app)).rejects.toThrow('ZipException');

    expect(listCachePaths(app)).toEqual([]);
  });

  test('loses the files that a forced close left staged', async () => {
    const app = await launchWithIncidents([{}]);
    await expect(
      shareArchive(app, {
        onProgress: ({stage}) => stage === 'compressing' && app.device.kill(),
      }),
    ).rejects.toThrow();
    const relaunchedApp = await app.relaunch();

    await shareWorkbook(relaunchedApp);

    expect(listCachePaths(relaunchedApp)).toEqual([WORKBOOK_PATH]);
  });
});

test.each(['reading', 'copyingClips', 'writingDocuments', 'compressing'])(
  'is cancelled by an abort during the stage %s',
  async stage => {
    const app = await launchWithIncidents([{}]);

    expect(await cancelArchiveAt(app, stage)).toEqual({outcome: 'cancelled'});
  },
);

describe('an export that finishes in the background', () => {
  async function exportInBackground() {
    const app = await launchWithIncidents([{}]);
    app.device.appLifecycle.setForeground(false);
    const pendingResult = shareWorkbook(app);
    await flushPromises();
    return {device: app.device, pendingResult};
  }

  test('does not open the share sheet', async () => {
    const {device} = await exportInBackground();

    expect(device.shareSheet.shares).toHaveLength(0);
  });

  test('is shared when the app returns to the foreground', async () => {
    const {device, pendingResult} = await exportInBackground();

    device.appLifecycle.setForeground(true);

    expect(await pendingResult).toEqual({outcome: 'shared'});
  });
});

describe('free space', () => {
  test('must hold both the staged clips and the ZIP', async () => {
    const app = await launchServices();
    const clipBytes = await addLongClip(app);
    app.device.fileSystem.setFreeBytes(Math.round(clipBytes * 1.9));

    expect(await shareArchive(app)).toMatchObject({
      outcome: 'insufficientSpace',
    });
  });

  test('is sufficient once the missing bytes are freed', async () => {
    const app = await launchServices();
    await addLongClip(app);
    app.device.fileSystem.setFreeBytes(0);
    const {missingBytes} = await shareArchive(app);

    app.device.fileSystem.setFreeBytes(Math.ceil(missingBytes));

    expect(await shareArchive(app)).toEqual({outcome: 'shared'});
  });

  test('includes the space of the previous export', async () => {
    const app = await launchServices();
    const clipBytes = await addLongClip(app);
    await shareArchive(app);
    app.device.fileSystem.setFreeBytes(Math.round(clipBytes * 1.9));

    expect(await shareArchive(app)).toEqual({outcome: 'shared'});
  });

  test('must stay above 50 MB while monitoring', async () => {
    const app = await startMonitoring();
    await addLongClip(app);
    app.device.fileSystem.setFreeBytes(51 * MEGABYTE);

    expect(await shareArchive(app)).toMatchObject({
      outcome: 'insufficientSpace',
    });
  });
});

describe('while monitoring', () => {
  /** Records one incident, and a second one during `runConcurrently`. */
  async function recordSession(runConcurrently) {
    const app = await startMonitoring();
    await app.emitIncident();
    await Promise.all([runConcurrently(app), app.emitIncident()]);
    await app.controller.stop();
    return app;
  }

  test('loses no sample', async () => {
    const [expectedSession] = (
      await recordSession(() => undefined)
    ).listSessions();

    const [session] = (await recordSession(shareArchive)).listSessions();

    expect(session.sampleCount).toBe(expectedSession.sampleCount);
  });

  test('loses no incident or clip', async () => {
    const app = await recordSession(shareArchive);

    const savedIncident = {durationMs: 2000, audioUri: expect.any(String)};
    expect(app.listIncidents()).toMatchObject([savedIncident, savedIncident]);
  });
});
