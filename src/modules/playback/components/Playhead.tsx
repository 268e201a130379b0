import {StyleSheet, View} from 'react-native';
import {clamp} from '@helpers/clamp';
import {useAppTheme} from '@hooks/useAppTheme';
import type {Incident} from '@modules/incidents/types/Incident';
import {usePlaybackPositionMs} from '../hooks/usePlaybackPositionMs';

/** Waits, dimmed, at the plot's edges during the pre-roll and the post-roll. */
export function Playhead({incident}: {incident: Incident}) {
  const {foreground} = useAppTheme();
  const positionMs = usePlaybackPositionMs(incident.id);
  if (positionMs === null) {
    return null;
  }

  const ratio =
    (positionMs - incident.preRollMs) / Math.max(incident.durationMs, 1);
  return (
    <View
      testID="playhead"
      style={[
        styles.playhead,
        {
          left: `${clamp(ratio, 0, 1) * 100}%`,
          backgroundColor: foreground.primary,
        },
        (ratio < 0 || ratio > 1) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
  dimmed: {opacity: 0.3},
});
