import {useEffect} from 'react';
import {usePlaybackController} from './usePlaybackController';

/** Stops playback when the screen loses focus, unmounts or changes `contentKey`. */
export function useStopPlaybackOnLeave(
  isFocused: boolean,
  contentKey: string,
): void {
  const {stop} = usePlaybackController();
  useEffect(
    () => (isFocused ? stop : undefined),
    [contentKey, isFocused, stop],
  );
}
