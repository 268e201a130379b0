import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {setUpPreview} from './support/setUpPreview';
import {openTab, recordIncident} from './support/userActions';

const ROW_NAME = /^\d\d:\d\d:\d\d,/;
const NOTE = '안방 바로 위. It woke the baby 👶';

const openApp = setUpPreview();

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Records the default scenario's noise, stops, and opens the incident. */
async function openRecordedIncident(page: Page) {
  await recordIncident(page);
  await openTab(page, 'Timeline');
  await getButton(page, ROW_NAME).click();
}

test('keeps a tag and a note after a relaunch', async context => {
  const {page, relaunch} = await openApp(context);
  await openRecordedIncident(page);

  await page.getByRole('checkbox', {name: 'Footsteps'}).click();
  await page.getByRole('textbox', {name: 'Note'}).pressSequentially(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, /Footsteps, has a note$/).waitFor();
  await relaunch();
  await openTab(page, 'Timeline');
  await getButton(page, /Footsteps, has a note$/).click();

  assert.equal(await page.getByRole('textbox').inputValue(), NOTE);
});

test('plays from the position that was dragged to', async context => {
  const {page} = await openApp(context);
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

test('offers to play again at the end of the clip', async context => {
  const {page} = await openApp(context);
  await openRecordedIncident(page);
  await getButton(page, /^Play clip/).click();
  await page.getByTestId('playhead').waitFor();

  await page.evaluate(() => window.preview.fastForward(10_000));

  await getButton(page, /^Play clip/).waitFor();
  await page.getByTestId('playhead').waitFor({state: 'detached'});
});

test('shares the clip under its start time', async context => {
  const {page} = await openApp(context);
  await openRecordedIncident(page);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share clip').click();

  assert.match(
    (await download).suggestedFilename(),
    /^noise-clip_2026-03-10_22-30-0\d\.m4a$/,
  );
});

test('deletes the incident and its clip', async context => {
  const {page} = await openApp(context);
  await openRecordedIncident(page);

  await getButton(page, 'Delete incident').click();
  await getButton(page, 'Delete').click();

  await page.getByText('No incidents recorded this day').waitFor();
  assert.deepEqual(
    await page.evaluate(() => window.preview.services.audioFiles.listClips()),
    [],
  );
});

test('mounts a fraction of the rows of a busy day chosen in the calendar', async context => {
  const {page} = await openApp(context, {sampleData: 'busyDay'});
  await openTab(page, 'Timeline');

  await getButton(page, /choose a day$/).click();
  await getButton(page, '9 Mar 2026, has incidents').click();

  await getButton(page, 'Mon, 9 March, choose a day').waitFor();
  await getButton(page, ROW_NAME).nth(20).waitFor();
  assert.ok((await getButton(page, ROW_NAME).count()) < 100);
});
