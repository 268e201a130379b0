import {createAppServices, type AppServices} from '@app/createAppServices';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import {createFrameSource, FULL_SCALE_DB} from '../fakes/audio/soundFrames';
import {createFakeDevice, type FakeDevice} from '../fakes/createFakeDevice';
import type {DecodedAudio} from './decodeAudioFile';
import type {ReplayOptions} from './parseReplayOptions';

export interface LaunchedApp {
  device: FakeDevice;
  services: AppServices;
}

/**
 * Monitors `audio` on a locked phone. Returns the app after Stop or, with
 * killAtMs, the app that was launched after the kill.
 */
export async function simulateSession(
  audio: DecodedAudio,
  {startedAtMs, settings, killAtMs}: ReplayOptions,
): Promise<LaunchedApp> {
  if (killAtMs !== undefined && killAtMs > audio.durationMs) {
    throw new RangeError(
      `--kill-at-ms (${killAtMs}) exceeds the file's duration (${audio.durationMs} ms)`,
    );
  }
  const app = await launchApp(createFakeDevice({startedAtMs}));
  const {device, services} = app;
  services.settingsRepository.updateSettings(settings);
  const startResult = await services.monitoringController.start();
  if (startResult.outcome !== 'started') {
    throw new Error(`start() returned ${JSON.stringify(startResult)}`);
  }
  device.appLifecycle.setForeground(false);
  device.clock.setTimersSuspended(true);

  await emitAudio(device, audio, killAtMs ?? audio.durationMs);

  if (services.monitoringController.status$.getValue().phase === 'paused') {
    console.warn(
      'replay: 5 s of digital silence paused monitoring, as a call does. Mix in low noise to replay the rest of the file.',
    );
  }
  if (killAtMs !== undefined) {
    return launchApp(device.relaunch());
  }
  await services.monitoringController.stop();
  return app;
}

async function launchApp(device: FakeDevice): Promise<LaunchedApp> {
  const services = createAppServices(device);
  await services.recoveryCompletion;
  return {device, services};
}

async function emitAudio(
  {recorder}: FakeDevice,
  {levelsDbfs, adtsFrames}: DecodedAudio,
  endMs: number,
) {
  // The recorder's own frame index restarts with each capture.
  const getFrame = createFrameSource(adtsFrames);
  let frameIndex = 0;
  const getNextFrame = () => getFrame(frameIndex++);

  for (const [index, levelDbfs] of levelsDbfs.entries()) {
    const remainingMs = endMs - index * SAMPLE_INTERVAL_MS;
    if (remainingMs <= 0) {
      return;
    }
    await recorder.emitLevel({
      levelDb: levelDbfs + FULL_SCALE_DB,
      durationMs: Math.min(SAMPLE_INTERVAL_MS, remainingMs),
      sound: getNextFrame,
    });
  }
}
