import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {setUpPreview} from './support/setUpPreview';
import {
  FIRST_INCIDENT_MS,
  openTab,
  recordIncident,
} from './support/userActions';

/** -40 dBFS, which is above the sound of the quiet room. */
const MIN_AUDIBLE_AMPLITUDE = 0.01;

const openApp = setUpPreview();

/** Plays the only clip in Timeline until the browser's audio has advanced. */
async function playClip(page: Page) {
  await openTab(page, 'Timeline');
  await page.getByRole('button', {name: 'Play clip from'}).click();
  await page.waitForFunction(() => {
    const {audio} = window.preview;
    return !audio.error && audio.played.length > 0;
  });
}

function decodePeakAmplitude(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const response = await fetch(window.preview.audio.src);
    const audioBuffer = await new AudioContext().decodeAudioData(
      await response.arrayBuffer(),
    );
    return audioBuffer
      .getChannelData(0)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  });
}

test('a new user records a first incident', async context => {
  const {page} = await openApp(context, {microphone: 'denied'});
  await page.getByRole('button', {name: 'Allow'}).click();
  await page.getByRole('button', {name: 'Start'}).click();
  await page.getByText('Listening', {exact: true}).waitFor();

  await page.evaluate(
    durationMs => window.preview.fastForward(durationMs),
    FIRST_INCIDENT_MS,
  );

  await page.getByRole('button', {name: '1 incident today'}).waitFor();
});

test('real time drives the simulated room at speed 1', async context => {
  const {page} = await openApp(context, {speed: 1});

  await page.getByRole('button', {name: 'Start'}).click();

  await page.getByRole('button', {name: /^\d+ incidents? today/}).waitFor();
});

test('a clip decodes to audible sound', async context => {
  const {page} = await openApp(context);
  await recordIncident(page);
  await playClip(page);

  const peakAmplitude = await decodePeakAmplitude(page);

  assert.ok(
    peakAmplitude > MIN_AUDIBLE_AMPLITUDE,
    `peakAmplitude (${peakAmplitude}) must exceed ${MIN_AUDIBLE_AMPLITUDE}`,
  );
});

test('a clip plays after a relaunch', async context => {
  const {page, relaunch} = await openApp(context);
  await recordIncident(page);

  await relaunch();

  await playClip(page);
});
