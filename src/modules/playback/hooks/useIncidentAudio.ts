import {useObservableValue} from '@hooks/useObservableValue';
import {getNoAudioReason} from '@modules/incidents/helpers/getNoAudioReason';
import type {Incident} from '@modules/incidents/types/Incident';
import type {IncidentAudio} from '../types/IncidentAudio';
import {useGetClipExistsQuery} from './useGetClipExistsQuery';
import {usePlaybackController} from './usePlaybackController';

export function useIncidentAudio(incident: Incident): IncidentAudio {
  const {id, audioUri, audioDeleted, clipDurationMs} = incident;
  const {data: hasFile = true} = useGetClipExistsQuery(audioUri);
  const failedIncidentIds = useObservableValue(
    usePlaybackController().failedIncidentIds$,
  );

  if (audioDeleted || audioUri === null || !hasFile) {
    return {clip: null, noAudioReason: getNoAudioReason(incident)};
  }
  return {
    clip: {incidentId: id, audioUri, durationMs: clipDurationMs},
    noAudioReason: failedIncidentIds.includes(id) ? 'unreadable' : null,
  };
}
