import {BehaviorSubject} from 'rxjs';
import {runAndReport} from '@helpers/runAndReport';
import type {ValueObservable} from '@helpers/ValueObservable';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {NativeServices} from '@nativeModules/NativeServices';
import type {Unsubscribe} from '@nativeModules/Unsubscribe';
import type {IncidentRepository} from './createIncidentRepository';

const AUTOSAVE_DELAY_MS = 1000;

export interface NoteDraft {
  text: string;
  status: 'saving' | 'saved' | 'failed';
}

/** Outlives the screen, so that a note is not lost when its save fails. */
export interface NoteDrafts {
  /** By incident id. A draft is never older than the stored note. */
  readonly drafts$: ValueObservable<Record<string, NoteDraft>>;
  /** Saves after AUTOSAVE_DELAY_MS without an edit, or on leaving the app. */
  editNote(incidentId: string, text: string): void;
  /** Saves every unsaved draft now. */
  saveNotes(): void;
}

interface Dependencies {
  native: Pick<NativeServices, 'appLifecycle' | 'clock'>;
  incidentRepository: IncidentRepository;
  crashSink: CrashSink;
}

export function createNoteDrafts({
  native: {appLifecycle, clock},
  incidentRepository,
  crashSink,
}: Dependencies): NoteDrafts {
  const drafts$ = new BehaviorSubject<Record<string, NoteDraft>>({});
  let cancelAutosave: Unsubscribe | undefined;

  function setDraft(incidentId: string, draft: NoteDraft) {
    drafts$.next({...drafts$.getValue(), [incidentId]: draft});
  }

  function saveNotes() {
    cancelAutosave?.();
    for (const [id, {text, status}] of Object.entries(drafts$.getValue())) {
      if (status !== 'saved') {
        const isSaved = runAndReport(crashSink, () =>
          incidentRepository.updateIncident(id, {note: text}),
        );
        setDraft(id, {text, status: isSaved ? 'saved' : 'failed'});
      }
    }
  }

  appLifecycle.isForeground$.subscribe(saveNotes);

  return {
    drafts$,
    editNote(incidentId, text) {
      setDraft(incidentId, {text, status: 'saving'});
      cancelAutosave?.();
      if (appLifecycle.isForeground$.getValue()) {
        cancelAutosave = clock.startInterval(saveNotes, AUTOSAVE_DELAY_MS);
      } else {
        // An IME can commit its text after the app has left the foreground.
        saveNotes();
      }
    },
    saveNotes,
  };
}
