import {useSnapshot} from '@hooks/useSnapshot';
import {getPlaybackPhase} from '../helpers/getPlaybackPhase';
import type {PlaybackPhase} from '../types/PlaybackController';
import {usePlaybackController} from './usePlaybackController';

/** Causes a render only when the phase of this incident's clip changes. */
export function usePlaybackPhase(incidentId: string): PlaybackPhase {
  const {status$} = usePlaybackController();
  return useSnapshot(status$, () =>
    getPlaybackPhase(status$.getValue(), incidentId),
  );
}
