import {createTaskQueue} from '@helpers/createTaskQueue';
import {SAMPLE_INTERVAL_MS} from '@nativeModules/Recorder';
import type {FakeRecorder, LevelSegment} from '../fakes/createFakeRecorder';
import {getScenarioLevel, type ScenarioName} from './scenarios';

const TICK_INTERVAL_MS = 25;

export interface Simulation {
  /** The scenario starts again with each capture. */
  setScenario(name: ScenarioName): void;
  /** Simulated seconds per real second. 0 holds time still. */
  setSpeed(speed: number): void;
  /** Plays `durationMs` of the scenario as fast as possible. */
  fastForward(durationMs: number): Promise<void>;
  /** Plays `segment` instead of the scenario, as fast as possible. */
  emitLevel(segment: LevelSegment): Promise<void>;
}

/** Drives the fake recorder, and with it the fake clock, from real time. */
export function startSimulation(
  recorder: FakeRecorder,
  initialSpeed: number,
): Simulation {
  const enqueue = createTaskQueue();
  let scenarioName: ScenarioName = 'footsteps';
  let sampleIndex = 0;
  let speed = initialSpeed;
  let previousTickMs = performance.now();
  let dueMs = 0;

  async function playSample() {
    sampleIndex = recorder.isCapturing() ? sampleIndex + 1 : 0;
    await recorder.emitLevel({
      ...getScenarioLevel(scenarioName, sampleIndex),
      durationMs: SAMPLE_INTERVAL_MS,
    });
  }

  async function playDueSamples() {
    const nowMs = performance.now();
    dueMs += (nowMs - previousTickMs) * speed;
    previousTickMs = nowMs;
    while (dueMs >= SAMPLE_INTERVAL_MS) {
      dueMs -= SAMPLE_INTERVAL_MS;
      await playSample();
    }
  }

  async function runTick() {
    try {
      await enqueue(playDueSamples);
    } finally {
      setTimeout(runTick, TICK_INTERVAL_MS);
    }
  }

  runTick();

  return {
    setScenario(name) {
      scenarioName = name;
      sampleIndex = 0;
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      dueMs = 0;
    },
    fastForward: durationMs =>
      enqueue(async () => {
        for (let ms = 0; ms < durationMs; ms += SAMPLE_INTERVAL_MS) {
          await playSample();
        }
      }),
    emitLevel: segment => enqueue(() => recorder.emitLevel(segment)),
  };
}
