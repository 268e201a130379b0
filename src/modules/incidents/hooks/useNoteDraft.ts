import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {useObservableValue} from '@hooks/useObservableValue';
import {limitNote} from '../helpers/limitNote';
import type {Incident} from '../types/Incident';
import {useNoteDrafts} from './useNoteDrafts';

/** `status` is undefined until the note is edited. Saves when the screen is left. */
export function useNoteDraft({id, note}: Incident, isFocused: boolean) {
  const {t} = useTranslation();
  const {drafts$, editNote, saveNotes} = useNoteDrafts();
  const draft = useObservableValue(drafts$)[id];
  const text = draft?.text ?? note;

  useEffect(() => {
    function saveOnLeave() {
      saveNotes();
      if (drafts$.getValue()[id]?.status === 'failed') {
        showToast('error', t('incident.note.failedOnLeave'));
      }
    }
    return isFocused ? saveOnLeave : undefined;
  }, [drafts$, id, isFocused, saveNotes, t]);

  return {
    text,
    status: draft?.status,
    editText: (editedText: string) => editNote(id, limitNote(text, editedText)),
    saveNotes,
  };
}
