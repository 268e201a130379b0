import {format} from 'date-fns/format';
import type {FakeDevice} from '../fakes/createFakeDevice';
import type {RecordedShare} from '../fakes/createFakeShareSheet';

const MAX_AUDIO_OFFSET_SECONDS = 0.4;
const STATUS_BAR_INTERVAL_MS = 1000;

/** Makes the fake player audible. Returns the element that plays. */
export function connectAudio({
  audioPlayer,
  disk,
}: FakeDevice): HTMLAudioElement {
  const audio = new Audio();
  let loadedPath: string | null = null;

  audioPlayer.onPlaybackChange(playback => {
    if (!playback) {
      audio.pause();
      loadedPath = null;
      return;
    }
    if (playback.path !== loadedPath) {
      loadedPath = playback.path;
      URL.revokeObjectURL(audio.src);
      audio.src = createObjectUrl(disk.readBytes(loadedPath), 'audio/mp4');
    }
    const positionSeconds = playback.positionMs / 1000;
    const offsetSeconds = Math.abs(audio.currentTime - positionSeconds);
    if (offsetSeconds > MAX_AUDIO_OFFSET_SECONDS) {
      audio.currentTime = positionSeconds;
    }
    if (!playback.isPlaying) {
      audio.pause();
    } else if (audio.paused && !audio.ended) {
      audio.play().catch(reportPlaybackError);
    }
  });
  return audio;
}

/** play() rejects with an AbortError when a pause or a new file follows it. */
function reportPlaybackError(error: DOMException) {
  if (error.name !== 'AbortError') {
    console.error(error);
  }
}

export function connectDownloads({shareSheet}: FakeDevice) {
  shareSheet.onShare(({path, mimeType, bytes}: RecordedShare) => {
    const link = document.createElement('a');
    link.href = createObjectUrl(bytes, mimeType);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  });
}

export function connectErrors({globalErrors}: FakeDevice) {
  addEventListener('error', event => globalErrors.emitError(event.error));
  addEventListener('unhandledrejection', event =>
    globalErrors.emitError(event.reason),
  );
}

/** preview.css draws the bars. */
export function showSystemBars({clock, deviceInfo}: FakeDevice) {
  function updateTime() {
    document.body.dataset.time = format(clock.getNowMs(), 'HH:mm');
  }

  document.documentElement.classList.add('system-bars', deviceInfo.platform);
  updateTime();
  clock.startNativeInterval(updateTime, STATUS_BAR_INTERVAL_MS);
}

function createObjectUrl(bytes: Uint8Array<ArrayBuffer>, type: string): string {
  return URL.createObjectURL(new Blob([bytes], {type}));
}
