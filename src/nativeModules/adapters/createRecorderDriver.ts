import {Platform} from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
  type Sound,
} from 'react-native-nitro-sound';
import {clamp} from '@helpers/clamp';
import {createEmitter} from '@helpers/createEmitter';
import {createTaskQueue} from '@helpers/createTaskQueue';
import {SILENCE_DBFS, type LevelSample, type RecorderDriver} from '../Recorder';

const FULL_SCALE_DBFS = 0;
const IS_METERING_ENABLED = true;

/**
 * Applies to Android. The patched iOS recorder ignores it, and always uses the
 * same preset in measurement mode, which has no automatic gain control.
 */
const AUDIO_SET: AudioSet = {
  // 22,050 Hz, mono and 64 kbps.
  AudioQuality: 'low',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  // iOS selects ADTS from the path's .aac extension.
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  // This source disables automatic gain control.
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
};

export function createRecorderDriver(sound: typeof Sound): RecorderDriver {
  const samples = createEmitter<LevelSample>();
  // The library runs start and stop on separate threads. A stop that overtakes
  // a start finds no recorder, and the microphone then stays open.
  const enqueueTask = createTaskQueue();
  let isCapturing = false;

  sound.addRecordBackListener(({currentMetering, currentPosition}) => {
    // Android reports 0 dBFS from the end of a capture until its timer stops.
    if (!isCapturing) {
      return;
    }
    samples.emit({
      levelDbfs: clamp(
        currentMetering ?? SILENCE_DBFS,
        SILENCE_DBFS,
        FULL_SCALE_DBFS,
      ),
      positionMs: currentPosition,
    });
  });

  async function startCapture(path: string) {
    if (isCapturing) {
      throw new Error('start() was called while a capture is running');
    }
    try {
      await sound.startRecorder(path, AUDIO_SET, IS_METERING_ENABLED);
    } catch (error) {
      // After a failed start, iOS keeps the recorder and its audio session.
      await sound.stopRecorder();
      throw error;
    }
    isCapturing = true;
  }

  async function stopCapture() {
    if (!isCapturing) {
      return;
    }
    isCapturing = false;
    try {
      await sound.stopRecorder();
    } catch {
      // Android rejects when MediaRecorder has no audio or has failed. It then
      // releases the recorder, but only a second call cancels the meter timer.
      // An ADTS file needs no finalisation, so the capture is still valid.
      await sound.stopRecorder();
    }
  }

  return {
    positionClock: Platform.OS === 'ios' ? 'audio' : 'wall',
    start: path => enqueueTask(() => startCapture(path)),
    stop: () => enqueueTask(stopCapture),
    onLevel: samples.subscribe,
  };
}
