import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/Card';
import {RowText} from '@components/RowText';
import {IncidentLevelChart} from '@modules/incidents/components/IncidentLevelChart';
import type {Incident} from '@modules/incidents/types/Incident';
import type {NoAudioReason} from '@modules/incidents/types/NoAudioReason';
import {useIncidentAudio} from '../hooks/useIncidentAudio';
import {PlayButton} from './PlayButton';
import {Playhead} from './Playhead';
import {SeekBar} from './SeekBar';

export function IncidentPlayerCard({incident}: {incident: Incident}) {
  const {t} = useTranslation();
  const audio = useIncidentAudio(incident);
  return (
    <Card style={styles.card}>
      <IncidentLevelChart incident={incident}>
        <Playhead incident={incident} />
      </IncidentLevelChart>
      <View style={styles.controls}>
        <PlayButton incident={incident} audio={audio} isPrimary />
        {audio.clip !== null && audio.noAudioReason === null && (
          <View style={styles.seekBar}>
            <SeekBar clip={audio.clip} />
          </View>
        )}
        {audio.noAudioReason !== null && (
          <RowText
            title={t(getNoAudioTitleKey(audio.noAudioReason))}
            description={t(`incident.noAudio.${audio.noAudioReason}`)}
          />
        )}
      </View>
    </Card>
  );
}

function getNoAudioTitleKey(reason: NoAudioReason): ParseKeys {
  return reason === 'pending' || reason === 'unreadable'
    ? `incident.noAudio.${reason}Title`
    : 'incident.noAudio.title';
}

const styles = StyleSheet.create({
  card: {gap: 12},
  controls: {flexDirection: 'row', alignItems: 'center', gap: 12},
  seekBar: {flex: 1},
});
