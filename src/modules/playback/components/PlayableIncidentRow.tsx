import {memo} from 'react';
import {
  IncidentRow,
  type IncidentRowProps,
} from '@modules/incidents/components/IncidentRow';
import {useIncidentAudio} from '../hooks/useIncidentAudio';
import {PlaybackRing} from './PlaybackRing';
import {PlayButton} from './PlayButton';

export const PlayableIncidentRow = memo(function PlayableIncidentRowView(
  props: Pick<IncidentRowProps, 'incident' | 'tags' | 'onPress'>,
) {
  const audio = useIncidentAudio(props.incident);
  return (
    <IncidentRow
      {...props}
      noAudioReason={audio.noAudioReason}
      leading={
        <>
          {audio.clip && <PlaybackRing clip={audio.clip} />}
          <PlayButton incident={props.incident} audio={audio} />
        </>
      }
    />
  );
});
