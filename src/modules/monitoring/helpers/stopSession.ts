import type {MonitoringSession, StopReason} from '../types/MonitoringSession';

export function stopSession(
  session: MonitoringSession,
  endedAt: string,
  stopReason: StopReason,
): MonitoringSession {
  return {
    ...session,
    state: 'stopped',
    endedAt,
    stopReason,
    pauseIntervals: session.pauseIntervals.map(pause => ({
      ...pause,
      endedAt: pause.endedAt ?? endedAt,
    })),
  };
}
