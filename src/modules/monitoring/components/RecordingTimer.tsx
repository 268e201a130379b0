import {AppText} from '@components/AppText';
import {formatTimer} from '@helpers/formatTimer';
import {useLiveReading} from '../hooks/useLiveReading';

interface RecordingTimerProps {
  incidentStartMs: number;
}

/** Counts sample time, so it stands still when the microphone does. */
export function RecordingTimer({incidentStartMs}: RecordingTimerProps) {
  const latestMs = useLiveReading()?.latestLevel.endMs ?? incidentStartMs;
  return (
    <AppText variant="labelSmall" tone="error" isTabular>
      {formatTimer(latestMs - incidentStartMs)}
    </AppText>
  );
}
