import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Page} from 'playwright-core';
import {setUpPreview} from './support/setUpPreview';

const FIRST_INCIDENT_TIMEOUT_MS = 20_000;
/** -40 dBFS, which is above the sound of the quiet room. */
const MIN_AUDIBLE_AMPLITUDE = 0.01;

const openApp = setUpPreview();

/** Plays the oldest clip in Timeline until the browser's audio has advanced. */
async function playOldestClip(page: Page) {
  await page.getByRole('tab', {name: 'Timeline'}).click();
  await page.getByRole('button', {name: 'Play clip from'}).last().click();
  await page.waitForFunction(() => {
    const {audio} = window.preview;
    return !audio.paused && !audio.error && audio.played.length > 0;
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

  await context.test('it appears within 20 s of Start', async () => {
    await page.getByRole('button', {name: 'Allow'}).click();
    await page.getByRole('button', {name: 'Start'}).click();

    await page
      .getByRole('button', {name: '1 incident today'})
      .waitFor({timeout: FIRST_INCIDENT_TIMEOUT_MS});
  });

  await context.test('its clip plays from Timeline', () =>
    playOldestClip(page),
  );

  await context.test('its clip decodes to audible sound', async () => {
    const peakAmplitude = await decodePeakAmplitude(page);

    assert.ok(peakAmplitude > MIN_AUDIBLE_AMPLITUDE, `peak ${peakAmplitude}`);
  });

  await context.test('its clip plays after a reload', async () => {
    await page.reload();

    await playOldestClip(page);
  });
});
