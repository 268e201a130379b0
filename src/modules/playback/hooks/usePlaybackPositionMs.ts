import {useObservableValue} from '@hooks/useObservableValue';
import {usePlaybackController} from './usePlaybackController';
import {usePlaybackPhase} from './usePlaybackPhase';

/**
 * Returns null unless the incident's clip is playing or paused. It causes ten
 * renders a second, so only leaf components call it.
 */
export function usePlaybackPositionMs(incidentId: string): number | null {
  const {positionMs$} = usePlaybackController();
  const isCurrent = usePlaybackPhase(incidentId) !== 'idle';
  const positionMs = useObservableValue(positionMs$, isCurrent);
  return isCurrent ? positionMs : null;
}
