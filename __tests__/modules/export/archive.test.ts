import {createHash} from 'node:crypto';
import {strFromU8} from 'fflate';
import {addIncidentWithClip} from '../../../test/addIncidentWithClip';
import {
  exportArchive,
  exportWorkbook,
  readWorkbook,
} from '../../../test/exportFiles';
import {failOperations} from '../../../test/failOperations';
import {launchServices} from '../../../test/launchServices';

const WORKBOOK_NAME = 'noise-log_2026-03-10_2026-03-10.xlsx';
const CLIP_PATH = 'clips/001_2026-03-10_02-00-00.m4a';

async function launchWithClip() {
  const app = await launchServices();
  const incident = await addIncidentWithClip(app);
  return {app, sourcePath: app.audioFiles.getClipPath(incident.audioUri)};
}

test('holds the clips, the workbook, the report and the checksums', async () => {
  const {app} = await launchWithClip();

  const {files} = await exportArchive(app);

  expect(Object.keys(files).sort()).toEqual([
    'SHA256SUMS',
    CLIP_PATH,
    WORKBOOK_NAME,
    'report.html',
  ]);
});

test('holds the same workbook as the Excel export', async () => {
  const {app} = await launchWithClip();
  const expectedWorkbook = await exportWorkbook(app);

  const {files} = await exportArchive(app);

  const {incidents} = await readWorkbook(files[WORKBOOK_NAME]);
  expect(incidents.rows).toEqual(expectedWorkbook.incidents.rows);
});

test('copies a clip unchanged', async () => {
  const {app, sourcePath} = await launchWithClip();

  const {files} = await exportArchive(app);

  expect(files[CLIP_PATH]).toEqual(app.device.fileSystem.readBytes(sourcePath));
});

test('reads no audio into JS memory', async () => {
  const {app} = await launchWithClip();

  await exportArchive(app);

  expect(app.device.fileSystem.getReadByteCount()).toBe(0);
});

test('lists the SHA-256 of every other file in the format of sha256sum', async () => {
  const {app} = await launchWithClip();

  const {files} = await exportArchive(app);

  const expectedLines = [CLIP_PATH, WORKBOOK_NAME, 'report.html'].map(
    path =>
      `${createHash('sha256').update(files[path]).digest('hex')}  ${path}\n`,
  );
  expect(strFromU8(files.SHA256SUMS)).toBe(expectedLines.join(''));
});

test('names clips in order of start time within a repeated hour', async () => {
  setTimeZone('Europe/Berlin');
  const app = await launchServices();
  await addIncidentWithClip(app, {
    startedAt: '2026-10-25T00:50:00Z',
  });
  await addIncidentWithClip(app, {
    startedAt: '2026-10-25T01:10:00Z',
  });

  const {files} = await exportArchive(app);

  expect(
    Object.keys(files)
      .filter(path => path.endsWith('.m4a'))
      .sort(),
  ).toEqual([
    'clips/001_2026-10-25_02-50-00.m4a',
    'clips/002_2026-10-25_02-10-00.m4a',
  ]);
});

test('leaves out the clip of an omitted incident', async () => {
  const {app} = await launchWithClip();

  const {files} = await exportArchive(app, {includesUntagged: false});

  expect(Object.keys(files)).not.toContain(CLIP_PATH);
});

test('gives a clip a player that loads nothing until it is played', async () => {
  const {app} = await launchWithClip();

  const {report} = await exportArchive(app);

  expect(report).toContain(
    `<audio controls preload="none" src="${CLIP_PATH}">`,
  );
});

test('marks a missing clip in the report', async () => {
  const {app, sourcePath} = await launchWithClip();
  await app.device.fileSystem.remove(sourcePath);

  const {report} = await exportArchive(app);

  expect(report).toContain('No audio: the clip is missing');
});

test('fails if a clip exists but cannot be copied', async () => {
  const {app} = await launchWithClip();
  failOperations(app.device, ({method}) => method === 'copyFile');

  await expect(exportArchive(app)).rejects.toThrow('copyFile');
});

test('reports progress that never decreases', async () => {
  const {app} = await launchWithClip();
  const fractions = [];

  await exportArchive(app, {
    onProgress: ({fraction}) => fractions.push(fraction),
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});
