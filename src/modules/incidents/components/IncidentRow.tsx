import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Card} from '@components/Card';
import {Icon} from '@components/Icon';
import {Measurement} from '@components/Measurement';
import {TagChip} from '@components/TagChip';
import {Touchable} from '@components/Touchable';
import {useFormatters} from '@hooks/useFormatters';
import {CARD_PADDING} from '@styles/metrics';
import {isSeverePeak} from '../helpers/isSeverePeak';
import type {Incident} from '../types/Incident';
import type {NoAudioReason} from '../types/NoAudioReason';
import type {Tag} from '../types/Tag';

/** Window width divided by font scale. Below it, the peak moves under the text. */
const MIN_WIDTH_FOR_TRAILING_PEAK = 260;

export interface IncidentRowProps {
  incident: Incident;
  /** Every tag that exists. Other ids in `incident.tagIds` are ignored. */
  tags: readonly Tag[] | undefined;
  noAudioReason: NoAudioReason | null;
  /** A sibling of the pressable area, so that a screen reader can focus it. */
  leading: ReactNode;
  onPress: (incidentId: string) => void;
}

export function IncidentRow({
  incident,
  tags = [],
  noAudioReason,
  leading,
  onPress,
}: IncidentRowProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {width, fontScale} = useWindowDimensions();

  const time = formatters.formatTimeWithSeconds(incident.startedAt);
  const duration = formatters.formatDuration(incident.durationMs);
  const appliedTags = tags.filter(tag => incident.tagIds.includes(tag.id));
  const hasNote = incident.note.trim() !== '';
  const noTagCaption =
    appliedTags.length === 0 ? t('timeline.row.noTag') : null;
  const caption = noAudioReason
    ? t(`timeline.row.noAudio.${noAudioReason}`)
    : noTagCaption;
  const labelParts = [
    t('timeline.row.label', {
      time,
      duration,
      peak: formatters.formatDecibels(incident.peakDb),
    }),
    ...appliedTags.map(tag => tag.label),
    caption,
    hasNote && t('timeline.row.hasNote'),
  ];

  return (
    <Card padding="none" style={styles.card}>
      <View>{leading}</View>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(incident.id)}
        style={[
          styles.body,
          width / fontScale >= MIN_WIDTH_FOR_TRAILING_PEAK &&
            styles.horizontalBody,
        ]}>
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="label" isTabular>
              {time}
            </AppText>
            <AppText variant="bodySmall" tone="secondary">
              {duration}
            </AppText>
            {hasNote && (
              <Icon name="note-text-outline" size={16} tone="secondary" />
            )}
          </View>
          {appliedTags.length > 0 && (
            <View style={styles.tags}>
              {appliedTags.map(tag => (
                <TagChip key={tag.id} label={tag.label} />
              ))}
            </View>
          )}
          {caption !== null && (
            <AppText variant="caption" tone="secondary">
              {caption}
            </AppText>
          )}
        </View>
        <Measurement
          value={formatters.formatLevel(incident.peakDb)}
          unit={t('common.units.decibels')}
          tone={isSeverePeak(incident) ? 'error' : 'warning'}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    paddingLeft: 12,
  },
  body: {flex: 1, gap: 8, padding: 12, paddingRight: CARD_PADDING},
  horizontalBody: {flexDirection: 'row', alignItems: 'center'},
  text: {flexGrow: 1, flexShrink: 1, gap: 4},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});
