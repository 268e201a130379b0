import {z} from 'zod';
import type {Clock} from '@nativeModules/Clock';
import type {CrashSink} from '@nativeModules/CrashSink';
import type {KeyValueStore} from '@nativeModules/KeyValueStore';
import {getLocalMonth, type LocalDate, type LocalDateRange} from '../localDate';
import {runAndReport} from '../runAndReport';
import {sumBy} from '../sumBy';
import {readRecord} from './readRecord';
import {writeRecord} from './writeRecord';

const headerSchema = z.object({
  timeZoneKey: z.string(),
  recordCount: z.number(),
  idCountByMonth: z.record(z.string(), z.number()),
});
const monthSchema = z.record(z.iso.date(), z.array(z.string()));

type Header = z.infer<typeof headerSchema>;
type IdsByDate = z.infer<typeof monthSchema>;

export interface DayIndex {
  listIds(range: LocalDateRange): string[];
  /** Returns the dates that have records, in ascending order. */
  listDates(range: LocalDateRange): LocalDate[];
  /** Returns the first and last date that have records. */
  getDateRange(): LocalDateRange | null;
  /** Runs `writeChange`, which sets or removes record `id`, and moves `id` to `dates`. */
  updateRecord(id: string, dates: LocalDate[], writeChange: () => void): void;
}

interface Dependencies {
  name: string;
  indexStore: KeyValueStore;
  /** Holds nothing but the indexed records, keyed by id. */
  recordStore: KeyValueStore;
  /** Returns no date for a missing or invalid record. */
  getRecordDates(id: string): LocalDate[];
  clock: Clock;
  crashSink: CrashSink;
}

/**
 * Maps local dates to record ids, with one stored key for each month. The
 * header's zone and counts reveal a stale or damaged index without reading the
 * records. The index is then rebuilt.
 */
export function createDayIndex({
  name,
  indexStore,
  recordStore,
  getRecordDates,
  clock,
  crashSink,
}: Dependencies): DayIndex {
  const headerKey = `${name}/header`;
  const loadedMonths = new Map<string, IdsByDate>();
  const unsavedMonths = new Set<string>();
  let loadedHeader: Header | undefined;

  function getHeader(): Header {
    loadedHeader ??= readRecord(indexStore, headerKey, headerSchema, crashSink);
    if (
      loadedHeader?.timeZoneKey === getTimeZoneKey(clock) &&
      loadedHeader.recordCount === recordStore.getKeyCount()
    ) {
      return loadedHeader;
    }
    return rebuildIndex();
  }

  function getMonth(month: string): IdsByDate {
    const expectedIdCount = getHeader().idCountByMonth[month] ?? 0;
    if (!loadedMonths.has(month) && expectedIdCount > 0) {
      const key = `${name}/${month}`;
      const stored = readRecord(indexStore, key, monthSchema, crashSink);
      if (stored && countIds(stored) === expectedIdCount) {
        loadedMonths.set(month, stored);
      } else {
        rebuildIndex();
      }
    }
    return loadedMonths.get(month) ?? {};
  }

  function addId(id: string, date: LocalDate) {
    const month = getLocalMonth(date);
    const idsByDate = loadedMonths.get(month) ?? {};
    (idsByDate[date] ??= []).push(id);
    loadedMonths.set(month, idsByDate);
    unsavedMonths.add(month);
  }

  function removeId(id: string, date: LocalDate) {
    const month = getLocalMonth(date);
    const idsByDate = loadedMonths.get(month) ?? {};
    idsByDate[date] = idsByDate[date]?.filter(other => other !== id) ?? [];
    unsavedMonths.add(month);
  }

  function rebuildIndex(): Header {
    const entries = recordStore
      .getAllKeys()
      .flatMap(id => getRecordDates(id).map(date => ({id, date})));
    loadedMonths.clear();
    unsavedMonths.clear();
    entries.forEach(({id, date}) => addId(id, date));
    return saveIndex({});
  }

  /** The index in memory stays correct if the store cannot be written. */
  function saveIndex(savedIdCountByMonth: Header['idCountByMonth']): Header {
    const header = {
      timeZoneKey: getTimeZoneKey(clock),
      recordCount: recordStore.getKeyCount(),
      idCountByMonth: {...savedIdCountByMonth},
    };
    for (const month of unsavedMonths) {
      header.idCountByMonth[month] = countIds(loadedMonths.get(month) ?? {});
    }
    loadedHeader = header;
    runAndReport(crashSink, () => {
      // Without a header, an interrupted save causes a rebuild.
      indexStore.remove(headerKey);
      for (const month of unsavedMonths) {
        writeRecord(indexStore, `${name}/${month}`, loadedMonths.get(month));
      }
      writeRecord(indexStore, headerKey, header);
      unsavedMonths.clear();
    });
    return header;
  }

  function listMonths(): string[] {
    return Object.entries(getHeader().idCountByMonth)
      .filter(([, idCount]) => idCount > 0)
      .map(([month]) => month)
      .sort();
  }

  function listMonthDates(month: string): LocalDate[] {
    return Object.entries(getMonth(month))
      .filter(([, ids]) => ids.length > 0)
      .map(([date]) => date)
      .sort();
  }

  function listDates({from, to}: LocalDateRange): LocalDate[] {
    return listMonths()
      .filter(
        month => month >= getLocalMonth(from) && month <= getLocalMonth(to),
      )
      .flatMap(listMonthDates)
      .filter(date => date >= from && date <= to);
  }

  return {
    listDates,
    listIds(range) {
      const ids = listDates(range).flatMap(
        date => getMonth(getLocalMonth(date))[date] ?? [],
      );
      return [...new Set(ids)];
    },
    getDateRange() {
      const months = listMonths();
      const from = months.slice(0, 1).flatMap(listMonthDates).at(0);
      const to = months.slice(-1).flatMap(listMonthDates).at(-1);
      return from && to ? {from, to} : null;
    },
    updateRecord(id, dates, writeChange) {
      const previousDates = getRecordDates(id);
      // Loading can rebuild the index, so it precedes the write.
      [...previousDates, ...dates].map(getLocalMonth).forEach(getMonth);
      const {idCountByMonth} = getHeader();
      writeChange();
      previousDates.forEach(date => removeId(id, date));
      dates.forEach(date => addId(id, date));
      saveIndex(idCountByMonth);
    },
  };
}

function countIds(idsByDate: IdsByDate): number {
  return sumBy(Object.values(idsByDate), ids => ids.length);
}

/**
 * Includes the offsets that Date applies, because the JS engine can keep the
 * previous zone until the app restarts.
 */
function getTimeZoneKey(clock: Clock): string {
  const januaryOffset = new Date(2026, 0, 1).getTimezoneOffset();
  const julyOffset = new Date(2026, 6, 1).getTimezoneOffset();
  return `${clock.getTimeZone()} ${januaryOffset} ${julyOffset}`;
}
