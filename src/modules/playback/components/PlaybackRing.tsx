import {ProgressRing} from '@components/ProgressRing';
import {clamp} from '@helpers/clamp';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {usePlaybackPositionMs} from '../hooks/usePlaybackPositionMs';
import type {PlayableClip} from '../types/PlaybackController';

const STROKE_WIDTH = 2.5;
const SIZE = MIN_TOUCH_SIZE + 4 * STROKE_WIDTH;

/** Surrounds a row's play button while its clip is playing or paused. */
export function PlaybackRing({clip}: {clip: PlayableClip}) {
  const positionMs = usePlaybackPositionMs(clip.incidentId);
  if (positionMs === null) {
    return null;
  }
  const progress = clamp(positionMs / Math.max(clip.durationMs, 1), 0, 1);
  return (
    <ProgressRing progress={progress} size={SIZE} strokeWidth={STROKE_WIDTH} />
  );
}
