import {BehaviorSubject} from 'rxjs';
import {clamp} from '@helpers/clamp';
import type {AudioFiles} from '@modules/clips/services/createAudioFiles';
import type {MonitoringController} from '@modules/monitoring/types/MonitoringController';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import {getPlaybackPhase} from '../helpers/getPlaybackPhase';
import type {
  PlayableClip,
  PlaybackController,
  PlaybackStatus,
} from '../types/PlaybackController';
import {createStallWatchdog} from './createStallWatchdog';

interface Dependencies {
  native: Pick<NativeServices, 'appLifecycle' | 'audioPlayer' | 'clock'>;
  audioFiles: AudioFiles;
  monitoringController: Pick<MonitoringController, 'setPlaybackActive'>;
  crashSink: CrashSink;
}

export function createPlaybackController({
  native: {appLifecycle, audioPlayer, clock},
  audioFiles,
  monitoringController,
  crashSink,
}: Dependencies): PlaybackController {
  const status$ = new BehaviorSubject<PlaybackStatus>({phase: 'idle'});
  const positionMs$ = new BehaviorSubject(0);
  const failedIncidentIds$ = new BehaviorSubject<readonly string[]>([]);
  // Android emits no event for an error during playback, which would leave
  // monitoring paused.
  const stallWatchdog = createStallWatchdog(clock, stop);
  let loadedIncidentId: string | null = null;
  let isSynchronizing = false;

  function setStatus(status: PlaybackStatus, positionMs: number) {
    const isPlaying = status.phase === 'playing';
    monitoringController.setPlaybackActive(isPlaying);
    if (isPlaying) {
      stallWatchdog.start();
    } else {
      stallWatchdog.stop();
    }
    positionMs$.next(positionMs);
    status$.next(status);
    if (!isSynchronizing) {
      synchronizePlayer();
    }
  }

  /** Applies the latest status, skipping any that was replaced meanwhile. */
  async function synchronizePlayer() {
    isSynchronizing = true;
    let appliedStatus: PlaybackStatus | undefined;
    while (appliedStatus !== status$.getValue()) {
      appliedStatus = status$.getValue();
      try {
        await applyStatus(appliedStatus);
      } catch (error) {
        crashSink.report(error);
        loadedIncidentId = null;
        if (appliedStatus === status$.getValue()) {
          stop();
        }
      }
    }
    isSynchronizing = false;
  }

  async function applyStatus(status: PlaybackStatus) {
    if (status.phase === 'playing') {
      await playClip(status.clip, positionMs$.getValue());
    } else if (
      status.phase === 'paused' &&
      status.clip.incidentId === loadedIncidentId
    ) {
      await audioPlayer.pause();
    } else {
      loadedIncidentId = null;
      await audioPlayer.stop();
    }
  }

  async function playClip(clip: PlayableClip, positionMs: number) {
    if (clip.incidentId === loadedIncidentId) {
      await audioPlayer.seek(positionMs);
      await audioPlayer.resume();
      return;
    }
    await loadClip(clip);
    if (positionMs > 0) {
      await audioPlayer.seek(positionMs);
    }
  }

  async function loadClip({incidentId, audioUri}: PlayableClip) {
    const otherFailedIds = failedIncidentIds$
      .getValue()
      .filter(id => id !== incidentId);
    try {
      await audioPlayer.play(audioFiles.getClipPath(audioUri));
    } catch (error) {
      failedIncidentIds$.next([...otherFailedIds, incidentId]);
      throw error;
    }
    loadedIncidentId = incidentId;
    if (failedIncidentIds$.getValue().includes(incidentId)) {
      failedIncidentIds$.next(otherFailedIds);
    }
  }

  function stop() {
    if (status$.getValue().phase !== 'idle') {
      setStatus({phase: 'idle'}, 0);
    }
  }

  // During synchronization, an event describes the previous clip or position.
  audioPlayer.onProgress(({positionMs}) => {
    const isPlaying = status$.getValue().phase === 'playing';
    if (
      isPlaying &&
      !isSynchronizing &&
      positionMs !== positionMs$.getValue()
    ) {
      stallWatchdog.reset();
      positionMs$.next(positionMs);
    }
  });
  audioPlayer.onEnded(() => {
    loadedIncidentId = null;
    if (!isSynchronizing) {
      stop();
    }
  });
  appLifecycle.isForeground$.subscribe(isForeground => {
    if (!isForeground) {
      stop();
    }
  });

  return {
    status$,
    positionMs$,
    failedIncidentIds$,
    togglePlayback(clip) {
      const phase = getPlaybackPhase(status$.getValue(), clip.incidentId);
      const positionMs = positionMs$.getValue();
      if (phase === 'playing') {
        setStatus({phase: 'paused', clip}, positionMs);
        return;
      }
      const canResume = phase === 'paused' && positionMs < clip.durationMs;
      setStatus({phase: 'playing', clip}, canResume ? positionMs : 0);
    },
    seek(clip, positionMs) {
      const phase = getPlaybackPhase(status$.getValue(), clip.incidentId);
      setStatus(
        {phase: phase === 'playing' ? 'playing' : 'paused', clip},
        clamp(Math.round(positionMs), 0, clip.durationMs),
      );
    },
    stop,
  };
}
