import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppSlider} from '@components/AppSlider';
import {AppText} from '@components/AppText';
import {useFormatters} from '@hooks/useFormatters';
import {usePlaybackController} from '../hooks/usePlaybackController';
import {usePlaybackPositionMs} from '../hooks/usePlaybackPositionMs';
import type {PlayableClip} from '../types/PlaybackController';

const STEP_COUNT = 300;
const ACCESSIBILITY_STEP_COUNT = 10;

export function SeekBar({clip}: {clip: PlayableClip}) {
  const {t} = useTranslation();
  const {formatDuration, formatTimer} = useFormatters();
  const {seek} = usePlaybackController();
  const {incidentId, durationMs} = clip;
  // The player's duration can exceed the record's by a few milliseconds.
  const positionMs = Math.min(
    usePlaybackPositionMs(incidentId) ?? 0,
    durationMs,
  );

  function handleChange(nextPositionMs: number | null) {
    if (nextPositionMs !== null && nextPositionMs !== positionMs) {
      seek(clip, nextPositionMs);
    }
  }

  return (
    <View>
      <AppSlider
        value={positionMs}
        minimum={0}
        maximum={durationMs}
        step={Math.ceil(durationMs / STEP_COUNT)}
        accessibilityStep={durationMs / ACCESSIBILITY_STEP_COUNT}
        accessibilityLabel={t('incident.player.position')}
        valueText={t('incident.player.positionValue', {
          position: formatDuration(positionMs),
          duration: formatDuration(durationMs),
        })}
        onDrag={handleChange}
        onChange={handleChange}
      />
      <View aria-hidden style={styles.times}>
        <AppText variant="caption" tone="secondary" isTabular>
          {formatTimer(positionMs)}
        </AppText>
        <AppText variant="caption" tone="secondary" isTabular>
          {formatTimer(durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -4,
    pointerEvents: 'none',
  },
});
