import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  useWindowDimensions,
} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {AppText} from '@components/AppText';
import {Card} from '@components/Card';
import {NoticeBanner} from '@components/NoticeBanner';
import {SectionTitle} from '@components/SectionTitle';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAppTheme} from '@hooks/useAppTheme';
import {useFormatters} from '@hooks/useFormatters';
import {TEXT_VARIANTS} from '@styles/typography';
import {useNoteDraft} from '../hooks/useNoteDraft';
import {MAX_NOTE_LENGTH, type Incident} from '../types/Incident';
import {NoteSaveStatus} from './NoteSaveStatus';

/** Of the window's height. The input and its counter then fit above the keyboard. */
const MAX_EDITING_HEIGHT_RATIO = 0.22;

interface NoteEditorProps {
  incident: Incident;
  isScreenFocused: boolean;
  /** Called when editing starts, the keyboard has opened or the editor has resized. */
  onScrollIntoView: () => void;
}

export function NoteEditor({
  incident,
  isScreenFocused,
  onScrollIntoView,
}: NoteEditorProps) {
  const {t} = useTranslation();
  const {foreground} = useAppTheme();
  const {formatCount} = useFormatters();
  const {height} = useWindowDimensions();
  const {text, status, editText, saveNotes} = useNoteDraft(
    incident,
    isScreenFocused,
  );
  const [isEditing, setIsEditing] = useState(false);

  const length = countGraphemes(text);
  const isAtLimit = length >= MAX_NOTE_LENGTH;
  const counter = t(
    isAtLimit ? 'incident.note.counterAtLimit' : 'incident.note.counter',
    {
      length: formatCount(length),
      limit: formatCount(MAX_NOTE_LENGTH),
    },
  );
  useAnnouncement(isEditing && isAtLimit ? counter : undefined);

  useEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    onScrollIntoView();
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      onScrollIntoView,
    );
    return () => subscription.remove();
  }, [isEditing, onScrollIntoView]);

  return (
    <>
      <SectionTitle
        title={t('incident.note.title')}
        trailing={status && <NoteSaveStatus status={status} />}
      />
      <Card
        onLayout={() => isEditing && onScrollIntoView()}
        style={styles.card}>
        <TextInput
          multiline
          accessibilityLabel={t('incident.note.title')}
          placeholder={t('incident.note.placeholder')}
          placeholderTextColor={foreground.secondary}
          cursorColor={foreground.brand}
          value={text}
          onChangeText={editText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          style={[
            styles.input,
            {color: foreground.primary},
            isEditing && {maxHeight: height * MAX_EDITING_HEIGHT_RATIO},
          ]}
        />
        <AppText
          variant="caption"
          tone={isAtLimit ? 'warning' : 'secondary'}
          isTabular
          style={styles.counter}>
          {counter}
        </AppText>
      </Card>
      {status === 'failed' && (
        <NoticeBanner
          severity="error"
          message={t('incident.note.failed')}
          action={{label: t('common.actions.retry'), onPress: saveNotes}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingBottom: 12},
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: 72,
    padding: 0,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
  counter: {textAlign: 'right'},
});
