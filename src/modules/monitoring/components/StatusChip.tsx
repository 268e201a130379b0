import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {useAppTheme} from '@hooks/useAppTheme';
import type {TonePair} from '@styles/colors';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';
import type {MonitoringStatus} from '../types/MonitoringStatus';
import {RecordingPulse} from './RecordingPulse';
import {RecordingTimer} from './RecordingTimer';

const APPEARANCES: Record<
  MonitoringStatus['phase'],
  TonePair & {icon?: IconName}
> = {
  idle: {backgroundTone: 'neutral', foregroundTone: 'secondary'},
  starting: {backgroundTone: 'tonal', foregroundTone: 'onTonal'},
  listening: {
    backgroundTone: 'success',
    foregroundTone: 'success',
    icon: 'microphone',
  },
  recording: {backgroundTone: 'error', foregroundTone: 'error'},
  paused: {backgroundTone: 'warning', foregroundTone: 'warning', icon: 'pause'},
};

// A change is not announced: the microphone would record the screen reader.
export function StatusChip() {
  const {t} = useTranslation();
  const {background} = useAppTheme();
  const status = useMonitoringStatus();
  const {backgroundTone, foregroundTone, icon} = APPEARANCES[status.phase];

  return (
    <View
      accessible
      style={[styles.chip, {backgroundColor: background[backgroundTone]}]}>
      {status.phase === 'recording' && <RecordingPulse />}
      {icon && <Icon name={icon} size={16} tone={foregroundTone} />}
      <AppText variant="labelSmall" tone={foregroundTone}>
        {t(`monitor.phases.${status.phase}`)}
      </AppText>
      {status.phase === 'recording' && (
        <RecordingTimer incidentStartMs={status.incidentStartMs} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: 26,
  },
});
