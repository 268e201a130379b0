import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {setUpPreview} from './support/setUpPreview';

const ROW_NAME = /^\d\d:\d\d:\d\d,/;
const NOTE = '안방 바로 위. It woke the baby 👶';

const openApp = setUpPreview();

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

function openTimeline(page: Page) {
  return page.getByRole('tab', {name: 'Timeline'}).click();
}

/** Records the default scenario's noise, stops, and opens the incident. */
async function openRecordedIncident(page: Page) {
  await page.evaluate(async () => {
    const {fastForward, services} = window.preview;
    await services.monitoringController.start();
    await fastForward(15_000);
    await services.monitoringController.stop();
  });
  await openTimeline(page);
  await getButton(page, ROW_NAME).click();
}

test('keeps a tag and a note after a relaunch', async t => {
  const {page, relaunch} = await openApp(t, {speed: 0});
  await openRecordedIncident(page);

  await page.getByRole('checkbox', {name: 'Footsteps'}).click();
  await page.getByRole('textbox', {name: 'Note'}).pressSequentially(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, /Footsteps, has a note$/).waitFor();
  await relaunch();
  await openTimeline(page);
  await getButton(page, /Footsteps, has a note$/).click();

  assert.equal(await page.getByRole('textbox').inputValue(), NOTE);
});

test('plays from the position that was dragged to', async t => {
  const {page} = await openApp(t, {speed: 0});
  await openRecordedIncident(page);

  await page.getByLabel('Position in the clip').click();
  await getButton(page, /^Play clip/).click();
  await getButton(page, /^Pause clip/).waitFor();

  const playback = await page.evaluate(() =>
    window.preview.device.audioPlayer.getPlayback(),
  );
  assert.ok(playback?.isPlaying);
  assert.ok(Math.abs(playback.positionMs / playback.durationMs - 0.5) < 0.05);
});

test('offers to play again at the end of the clip', async t => {
  const {page} = await openApp(t, {speed: 0});
  await openRecordedIncident(page);
  await getButton(page, /^Play clip/).click();
  await page.getByTestId('playhead').waitFor();

  await page.evaluate(() => window.preview.fastForward(10_000));

  await getButton(page, /^Play clip/).waitFor();
  assert.equal(await page.getByTestId('playhead').count(), 0);
});

test('shares the clip under its start time', async t => {
  const {page} = await openApp(t, {speed: 0});
  await openRecordedIncident(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share clip').click();

  assert.match(
    (await download).suggestedFilename(),
    /^noise-clip_2026-03-10_22-30-0\d\.m4a$/,
  );
});

test('deletes the incident and its clip', async t => {
  const {page} = await openApp(t, {speed: 0});
  await openRecordedIncident(page);

  await getButton(page, 'Delete incident').click();
  await getButton(page, 'Delete').click();

  await page.getByText('No incidents recorded this day').waitFor();
  assert.deepEqual(
    await page.evaluate(() => window.preview.services.audioFiles.listClips()),
    [],
  );
});

test('mounts a fraction of the rows of a busy day chosen in the calendar', async t => {
  const {page} = await openApp(t, {speed: 0, sampleData: 'busyDay'});
  await openTimeline(page);

  await getButton(page, /choose a day$/).click();
  await getButton(page, '9 Mar 2026, has incidents').click();

  await getButton(page, 'Mon, 9 March, choose a day').waitFor();
  await getButton(page, ROW_NAME).nth(20).waitFor();
  assert.ok((await getButton(page, ROW_NAME).count()) < 100);
});
