import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {clamp} from '@helpers/clamp';
import {useAppTheme} from '@hooks/useAppTheme';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {usePlaybackPositionMs} from '../hooks/usePlaybackPositionMs';
import type {PlayableClip} from '../types/PlaybackController';

const STROKE_WIDTH = 2.5;
const OUTSET = 5;
const SIZE = MIN_TOUCH_SIZE + 2 * OUTSET;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Surrounds a row's play button while its clip is playing or paused. */
export function ProgressRing({clip}: {clip: PlayableClip}) {
  const {background} = useAppTheme();
  const positionMs = usePlaybackPositionMs(clip.incidentId);
  if (positionMs === null) {
    return null;
  }

  const progress = clamp(positionMs / Math.max(clip.durationMs, 1), 0, 1);
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={background.tonal} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={background.brand}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -OUTSET,
    left: -OUTSET,
    pointerEvents: 'none',
    transform: [{rotate: '-90deg'}],
  },
});
