import type {i18n as I18n} from 'i18next';
import {Subject, type Observable} from 'rxjs';
import {z} from 'zod';
import {
  createThreadYielder,
  RECORDS_PER_TASK,
} from '@helpers/createThreadYielder';
import {generateId} from '@helpers/generateId';
import {splitIntoBatches} from '@helpers/splitIntoBatches';
import {listRecords} from '@helpers/storage/listRecords';
import {writeRecord} from '@helpers/storage/writeRecord';
import {LANGUAGES} from '@locales/languages';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';
import {normalizeTagLabel} from '../helpers/normalizeTagLabel';
import {validateTagLabel} from '../helpers/validateTagLabel';
import {BUILT_IN_TAG_IDS, type Tag, type TagLabelError} from '../types/Tag';
import type {IncidentRepository} from './createIncidentRepository';

const KEY_PREFIX = 'tag/';

const tagSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  builtIn: z.boolean(),
  order: z.number(),
});

export interface TagRepository {
  readonly changes$: Observable<void>;
  /** In display order. Built-in labels are translated until they are renamed. */
  listTags(): Tag[];
  /** `renamedTagId` excludes that tag from the duplicate check. */
  validateLabel(input: string, renamedTagId?: string): TagLabelError | null;
  /** addTag and renameTag throw if validateLabel returns an error. */
  addTag(input: string): Tag;
  renameTag(id: string, input: string): Tag;
  /** Removes a custom tag from every incident first, so it can be repeated. */
  deleteTag(id: string): Promise<void>;
}

interface Dependencies {
  store: KeyValueStore;
  incidentRepository: IncidentRepository;
  i18n: I18n;
  crashSink: CrashSink;
}

export function createTagRepository({
  store,
  incidentRepository,
  i18n,
  crashSink,
}: Dependencies): TagRepository {
  const changes$ = new Subject<void>();

  /** A built-in tag is stored only once it is renamed. */
  function listTags(language = i18n.language): Tag[] {
    const storedTags = listRecords(store, KEY_PREFIX, tagSchema, crashSink);
    const translatedTags = BUILT_IN_TAG_IDS.map((id, order) => ({
      id,
      label: i18n.t(`tags.builtIn.${id}`, {lng: language}),
      builtIn: true,
      order,
    })).filter(({id}) => !storedTags.some(tag => tag.id === id));
    return [...translatedTags, ...storedTags].sort(
      (first, second) => first.order - second.order,
    );
  }

  function getTag(id: string): Tag {
    const tag = listTags().find(candidate => candidate.id === id);
    if (!tag) {
      throw new RangeError(`No tag has id ${id}`);
    }
    return tag;
  }

  /** Checks every language, so that switching it cannot create a duplicate. */
  function validateLabel(input: string, renamedTagId?: string) {
    const existingLabels = LANGUAGES.flatMap(language => listTags(language))
      .filter(tag => tag.id !== renamedTagId)
      .map(tag => tag.label);
    return validateTagLabel(input, existingLabels);
  }

  function saveTag(tag: Omit<Tag, 'label'>, input: string): Tag {
    const labelError = validateLabel(input, tag.id);
    if (labelError) {
      throw new RangeError(
        `The label of tag ${tag.id} is invalid: ${labelError}`,
      );
    }
    const savedTag = {...tag, label: normalizeTagLabel(input)};
    writeRecord(store, KEY_PREFIX + tag.id, savedTag);
    changes$.next();
    return savedTag;
  }

  async function removeFromIncidents(tagId: string) {
    const incidentIds = await incidentRepository.listIdsWithTag(tagId);
    const yieldThread = createThreadYielder();
    for (const batch of splitIntoBatches(incidentIds, RECORDS_PER_TASK)) {
      incidentRepository.updateIncidents(batch, ({tagIds}) => ({
        tagIds: tagIds.filter(id => id !== tagId),
      }));
      await yieldThread(batch.length);
    }
  }

  return {
    changes$,
    listTags: () => listTags(),
    validateLabel,
    addTag(input) {
      const order = Math.max(...listTags().map(tag => tag.order)) + 1;
      return saveTag({id: generateId(), builtIn: false, order}, input);
    },
    renameTag(id, input) {
      const tag = getTag(id);
      // Saving an unchanged built-in label would stop its translation.
      return normalizeTagLabel(input) === tag.label ? tag : saveTag(tag, input);
    },
    async deleteTag(id) {
      if (getTag(id).builtIn) {
        throw new RangeError(`Tag ${id} is built in and cannot be deleted`);
      }
      await removeFromIncidents(id);
      store.remove(KEY_PREFIX + id);
      changes$.next();
    },
  };
}
