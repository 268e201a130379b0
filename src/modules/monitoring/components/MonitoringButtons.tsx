import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/Button';
import {CARD_GAP} from '@styles/metrics';
import {useMonitoringController} from '../hooks/useMonitoringController';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';

interface MonitoringButtonsProps {
  /** Starts a session, or resumes one that is paused. */
  onStart: () => void;
}

export function MonitoringButtons({onStart}: MonitoringButtonsProps) {
  const {t} = useTranslation();
  const {stop} = useMonitoringController();
  const status = useMonitoringStatus();
  if (status.phase === 'idle') {
    return (
      <Button icon="microphone" label={t('monitor.start')} onPress={onStart} />
    );
  }

  // A pause for playback ends by itself.
  const canResume = status.phase === 'paused' && status.reason !== 'playback';
  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon="stop"
        label={t('monitor.stop')}
        onPress={stop}
        style={styles.button}
      />
      {canResume && (
        <Button
          icon="microphone"
          label={t('monitor.resume')}
          onPress={onStart}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: CARD_GAP},
  button: {flexGrow: 1, flexShrink: 1},
});
