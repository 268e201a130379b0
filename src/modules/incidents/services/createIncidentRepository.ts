import {Subject, type Observable} from 'rxjs';
import {createThreadYielder} from '@helpers/createThreadYielder';
import {
  toLocalDate,
  type LocalDate,
  type LocalDateRange,
} from '@helpers/localDate';
import {splitIntoBatches} from '@helpers/splitIntoBatches';
import {createDayIndex} from '@helpers/storage/createDayIndex';
import {readRecord} from '@helpers/storage/readRecord';
import {writeRecord} from '@helpers/storage/writeRecord';
import {toIsoTimestamp} from '@helpers/toIsoTimestamp';
import type {Clock} from '@nativeModules/Clock';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStores} from '@nativeModules/KeyValueStore';
import {
  incidentSchema,
  levelSamplesSchema,
  type Incident,
  type IncidentChanges,
} from '../types/Incident';

/** More than RECORDS_PER_TASK, because a scan parses only the matching records. */
const SCAN_BATCH_SIZE = 1000;

/** Reads skip invalid records. Writes throw if the store does. */
export interface IncidentRepository {
  readonly changes$: Observable<void>;
  /** True for an invalid record, too. */
  hasRecord(id: string): boolean;
  getIncident(id: string): Incident | undefined;
  getLevelSamples(id: string): number[];
  /** Returns the incidents that started within `range`, oldest first. */
  listIncidents(range: LocalDateRange): Incident[];
  /** Scans every record, and yields the JS thread meanwhile. */
  listIdsWithTag(tagId: string): Promise<string[]>;
  /** Reads only the day index. */
  listIncidentDates(range: LocalDateRange): LocalDate[];
  /** Returns the dates of the first and the last incident. */
  getDateRange(): LocalDateRange | null;
  addIncident(incident: Incident, levelSamples: number[]): void;
  /** Does nothing if the incident no longer exists. */
  updateIncident(id: string, changes: IncidentChanges): void;
  /** Like updateIncident, with one emission of changes$ for all of `ids`. */
  updateIncidents(
    ids: string[],
    getChanges: (incident: Incident) => IncidentChanges,
  ): void;
  /** Leaves the clip in place; see deleteIncident. */
  removeRecord(id: string): void;
}

interface Dependencies {
  stores: KeyValueStores;
  clock: Clock;
  crashSink: CrashSink;
}

export function createIncidentRepository({
  stores,
  clock,
  crashSink,
}: Dependencies): IncidentRepository {
  const changes$ = new Subject<void>();
  const dayIndex = createDayIndex({
    name: 'incidents',
    indexStore: stores.dayIndex,
    recordStore: stores.incidents,
    getRecordDates(id) {
      const incident = getIncident(id);
      return incident ? [toLocalDate(incident.startedAt)] : [];
    },
    clock,
    crashSink,
  });

  function getIncident(id: string): Incident | undefined {
    return readRecord(stores.incidents, id, incidentSchema, crashSink);
  }

  function getIncidents(ids: string[]): Incident[] {
    return ids.flatMap(id => getIncident(id) ?? []);
  }

  function hasTag(id: string, tagId: string): boolean {
    // The substring test avoids parsing the records without the tag.
    if (!stores.incidents.getString(id)?.includes(tagId)) {
      return false;
    }
    return getIncident(id)?.tagIds.includes(tagId) ?? false;
  }

  function updateIncidents(
    ids: string[],
    getChanges: (incident: Incident) => IncidentChanges,
  ) {
    const updatedAt = toIsoTimestamp(clock.getNowMs());
    try {
      for (const incident of getIncidents(ids)) {
        const updated = {...incident, ...getChanges(incident), updatedAt};
        writeRecord(stores.incidents, incident.id, updated);
      }
    } finally {
      changes$.next();
    }
  }

  return {
    changes$,
    hasRecord: id => stores.incidents.getString(id) !== undefined,
    getIncident,
    getLevelSamples: id =>
      readRecord(stores.levelSamples, id, levelSamplesSchema, crashSink) ?? [],
    listIncidents: range =>
      getIncidents(dayIndex.listIds(range)).sort((first, second) =>
        first.startedAt < second.startedAt ? -1 : 1,
      ),
    async listIdsWithTag(tagId) {
      const allIds = stores.incidents.getAllKeys();
      const yieldThread = createThreadYielder();
      const taggedIds: string[] = [];
      for (const batch of splitIntoBatches(allIds, SCAN_BATCH_SIZE)) {
        taggedIds.push(...batch.filter(id => hasTag(id, tagId)));
        await yieldThread(batch.length);
      }
      return taggedIds;
    },
    listIncidentDates: dayIndex.listDates,
    getDateRange: dayIndex.getDateRange,
    addIncident(incident, levelSamples) {
      // The record is written last, so a record always has its curve.
      writeRecord(stores.levelSamples, incident.id, levelSamples);
      dayIndex.updateRecord(
        incident.id,
        [toLocalDate(incident.startedAt)],
        () => writeRecord(stores.incidents, incident.id, incident),
      );
      changes$.next();
    },
    updateIncident: (id, changes) => updateIncidents([id], () => changes),
    updateIncidents,
    removeRecord(id) {
      stores.levelSamples.remove(id);
      dayIndex.updateRecord(id, [], () => stores.incidents.remove(id));
      changes$.next();
    },
  };
}
