import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/IconButton';
import {useShareClipMutation} from '@modules/incidents/hooks/useShareClipMutation';
import type {Incident} from '@modules/incidents/types/Incident';
import {useIncidentAudio} from '../hooks/useIncidentAudio';
import {usePlaybackController} from '../hooks/usePlaybackController';

export function ShareClipButton({incident}: {incident: Incident}) {
  const {t} = useTranslation();
  const {stop} = usePlaybackController();
  const {clip} = useIncidentAudio(incident);
  const {mutate: shareClip, isPending} = useShareClipMutation();
  if (clip === null) {
    return null;
  }

  return (
    <IconButton
      icon="share-variant-outline"
      accessibilityLabel={t('incident.share.label')}
      isDisabled={isPending}
      onPress={() => {
        stop();
        shareClip({audioUri: clip.audioUri, startedAt: incident.startedAt});
      }}
    />
  );
}
