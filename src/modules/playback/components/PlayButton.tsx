import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/Icon';
import {IconButton} from '@components/IconButton';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import type {Incident} from '@modules/incidents/types/Incident';
import {MIN_TOUCH_SIZE} from '@styles/metrics';
import {usePlaybackController} from '../hooks/usePlaybackController';
import {usePlaybackPhase} from '../hooks/usePlaybackPhase';
import type {IncidentAudio} from '../types/IncidentAudio';

const PRIMARY_SIZE = 56;
const ACTION_ICONS = {
  play: 'play',
  pause: 'pause',
  retry: 'refresh',
} satisfies Record<string, IconName>;

interface PlayButtonProps {
  incident: Incident;
  audio: IncidentAudio;
  /** Larger, and filled while it is not playing, too. */
  isPrimary?: boolean;
}

/** Without a clip it is a decorative icon; the adjacent text gives the reason. */
export function PlayButton({
  incident,
  audio: {clip, noAudioReason},
  isPrimary = false,
}: PlayButtonProps) {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const {formatTimeWithSeconds} = useFormatters();
  const {togglePlayback} = usePlaybackController();
  const isPlaying = usePlaybackPhase(incident.id) === 'playing';
  const size = isPrimary ? PRIMARY_SIZE : MIN_TOUCH_SIZE;

  if (clip === null) {
    return (
      <View
        style={[
          styles.placeholder,
          {width: size, height: size, backgroundColor: background.screen},
        ]}>
        <Icon
          name={noAudioReason === 'pending' ? 'timer-sand' : 'volume-off'}
          size={size / 2}
          tone="secondary"
        />
      </View>
    );
  }

  const startAction = noAudioReason === 'unreadable' ? 'retry' : 'play';
  const action = isPlaying ? 'pause' : startAction;
  const isFilled = isPlaying || (isPrimary && action === 'play');
  return (
    <IconButton
      icon={ACTION_ICONS[action]}
      size={size}
      tone={isFilled ? 'onBrand' : 'onTonal'}
      backgroundTone={isFilled ? 'brand' : 'tonal'}
      accessibilityLabel={t(`incident.player.${action}`, {
        time: formatTimeWithSeconds(incident.startedAt),
      })}
      onPress={() => togglePlayback(clip)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PRIMARY_SIZE / 2,
  },
});
