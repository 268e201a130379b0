import {useObservableValue} from '@hooks/useObservableValue';
import type {Incident} from '@modules/incidents/types/Incident';
import type {IncidentAudio} from '../types/IncidentAudio';
import {useGetClipExistsQuery} from './useGetClipExistsQuery';
import {usePlaybackController} from './usePlaybackController';

export function useIncidentAudio(incident: Incident): IncidentAudio {
  const {id, audioUri, audioDeleted, audioUnavailableReason} = incident;
  const {data: hasFile = true} = useGetClipExistsQuery(audioUri);
  const failedIncidentIds = useObservableValue(
    usePlaybackController().failedIncidentIds$,
  );

  if (audioDeleted) {
    return {clip: null, noAudioReason: 'deleted'};
  }
  if (audioUri === null || !hasFile) {
    return {clip: null, noAudioReason: audioUnavailableReason ?? 'missing'};
  }
  return {
    clip: {incidentId: id, audioUri, durationMs: incident.clipDurationMs},
    noAudioReason: failedIncidentIds.includes(id) ? 'unreadable' : null,
  };
}
