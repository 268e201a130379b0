import {useCallback, useSyncExternalStore} from 'react';
import {getPlaybackPhase} from '../helpers/getPlaybackPhase';
import type {PlaybackPhase} from '../types/PlaybackController';
import {usePlaybackController} from './usePlaybackController';

/** Causes a render only when the phase of this incident's clip changes. */
export function usePlaybackPhase(incidentId: string): PlaybackPhase {
  const {status$} = usePlaybackController();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = status$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [status$],
  );
  return useSyncExternalStore(subscribe, () =>
    getPlaybackPhase(status$.getValue(), incidentId),
  );
}
