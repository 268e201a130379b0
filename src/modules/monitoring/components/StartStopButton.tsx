import {useTranslation} from 'react-i18next';
import {Button} from '@components/Button';
import {useMonitoringController} from '../hooks/useMonitoringController';
import {useMonitoringStatus} from '../hooks/useMonitoringStatus';

interface StartStopButtonProps {
  onStart: () => void;
}

export function StartStopButton({onStart}: StartStopButtonProps) {
  const {t} = useTranslation();
  const {stop} = useMonitoringController();
  const {phase} = useMonitoringStatus();
  if (phase === 'idle') {
    return (
      <Button icon="microphone" label={t('monitor.start')} onPress={onStart} />
    );
  }
  return (
    <Button
      variant="tonal"
      icon="stop"
      label={t('monitor.stop')}
      onPress={stop}
    />
  );
}
