import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test, type TestContext} from 'node:test';
import {pathToFileURL} from 'node:url';
import {Workbook} from 'exceljs';
import {unzipSync} from 'fflate';
import type {Page} from 'playwright-core';
import {setUpPreview} from './support/setUpPreview';
import {openTab, recordIncident} from './support/userActions';

const NOTE = '=1+1 @SUM(A1) <script>alert(1)</script> &amp; _x0041_\n쿵쿵 😡';
const NOTE_COLUMN = 'I';

const openApp = setUpPreview();

/** Records one incident with NOTE, exports it and returns the saved file. */
async function downloadExport(context: TestContext, buttonName: string) {
  const {page} = await openApp(context, {timeZone: 'Asia/Seoul'});
  await recordIncident(page);
  await page.evaluate(note => {
    const {incidentRepository} = window.preview.services;
    const range = {from: '2026-03-10', to: '2026-03-10'};
    for (const {id} of incidentRepository.listIncidents(range)) {
      incidentRepository.updateIncident(id, {note});
    }
  }, NOTE);
  await openTab(page, 'Timeline');
  await page.getByRole('button', {name: 'Export'}).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: buttonName}).click(),
  ]);
  const directory = mkdtempSync(path.join(tmpdir(), 'thudlog-export-'));
  context.after(() => rmSync(directory, {recursive: true}));
  const filePath = path.join(directory, download.suggestedFilename());
  await download.saveAs(filePath);
  return {page, directory, filePath};
}

async function extractArchive(context: TestContext) {
  const {page, directory, filePath} = await downloadExport(
    context,
    'Export with audio and report',
  );
  const files = unzipSync(readFileSync(filePath));
  for (const [name, bytes] of Object.entries(files)) {
    const outputPath = path.join(directory, name);
    mkdirSync(path.dirname(outputPath), {recursive: true});
    writeFileSync(outputPath, bytes);
  }
  return {page, directory, files};
}

async function openReport(context: TestContext): Promise<Page> {
  const {page, directory} = await extractArchive(context);
  await page.goto(pathToFileURL(path.join(directory, 'report.html')).href);
  return page;
}

// Chromium has no Buffer, so SheetJS takes the same encoding path as in Hermes.
test('the workbook keeps a note unchanged', async context => {
  const {filePath} = await downloadExport(context, 'Export to Excel');

  const workbook = await new Workbook().xlsx.readFile(filePath);

  const cell = workbook.getWorksheet('Incidents')?.getCell(`${NOTE_COLUMN}2`);
  assert.equal(cell?.value, NOTE);
});

test('SHA256SUMS lists every other file in the format of sha256sum', async context => {
  const {files} = await extractArchive(context);
  const {SHA256SUMS: manifest, ...otherFiles} = files;

  const expectedLines = Object.entries(otherFiles).map(
    ([name, bytes]) =>
      `${createHash('sha256').update(bytes).digest('hex')}  ${name}`,
  );

  const lines = new TextDecoder().decode(manifest).trimEnd().split('\n');
  assert.deepEqual(lines.sort(), expectedLines.sort());
});

test('the report plays a clip', async context => {
  const page = await openReport(context);

  const playback = await page
    .locator('audio')
    .evaluate(async (audio: HTMLAudioElement) => {
      await audio.play();
      return {isPaused: audio.paused, hasDuration: audio.duration > 3};
    });

  assert.deepEqual(playback, {isPaused: false, hasDuration: true});
});

test('the report shows a note unchanged', async context => {
  const page = await openReport(context);

  assert.equal(await page.locator('.note').textContent(), NOTE);
});

test('the report has no script and no external resource', async context => {
  const {directory} = await extractArchive(context);

  const report = readFileSync(path.join(directory, 'report.html'), 'utf8');

  assert.doesNotMatch(report, /<script|<link|url\(|https?:/);
});

test('the report fits a 320 px screen', async context => {
  const page = await openReport(context);

  await page.setViewportSize({width: 320, height: 568});
  await page.locator('audio').scrollIntoViewIfNeeded();

  const overflowingElements = await page.evaluate(() =>
    Array.from(document.querySelectorAll('html, article'))
      .filter(element => element.scrollWidth > element.clientWidth)
      .map(element => element.tagName),
  );
  assert.deepEqual(overflowingElements, []);
});
