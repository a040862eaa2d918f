import { hasBegun, type CalendarDate, type LocalTime } from '@Core/calendar';
import type { DiaryEntry, Routine } from '@Core/records';
import { datesDue, entriesShown } from '@Core/routineFill';
import { areAlike, type Span } from '@Core/spans';
import { compareText } from '@Core/stamps';
import { foldText } from '@Core/text';
import type { Reader } from '../database/Diary';
import { listRecords, selectData } from '../database/records';

/** A block that matches. A lone entry is a block of one hour. */
export type Found = Span & Pick<DiaryEntry, 'text' | 'segmentId' | 'fromRoutineId'>;

interface Search {
  reader: Reader;
  today: CalendarDate;
  routines: Routine[];
  /** The values for `MATCHES`. */
  terms: (string | number)[];
  /** The same test, for fills that are not stored. */
  matches: (text: string) => boolean;
}

// The longest word turns nearly every row away, before the slower test of all the words.
const MATCHES = `phrase IS NOT NULL AND instr(phrase, ?) > 0
  AND (? OR NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(phrase, value) = 0))`;

const BY_DATE = "records INDEXED BY records_by_scope WHERE entity = 'DiaryEntry'";

const LATEST_ENTRIES = `(SELECT phrase, scope FROM ${BY_DATE} ORDER BY scope DESC LIMIT 2000)`;

// This index holds all that is asked, so ten years are searched without reading one record.
const ALL_ENTRIES = 'records INDEXED BY records_by_phrase';

/**
 * The blocks that hold every typed word, in any order and as any part of a word. Those that have
 * begun are `logged`: the latest `days` dates of them, newest first. Plans are soonest first.
 */
export async function searchEntries(reader: Reader, typed: string, now: LocalTime, days: number) {
  const words = foldText(typed).split(' ');
  const [longest] = words.sort((a, b) => b.length - a.length);
  if (!longest) return { logged: [], planned: [], hasEarlier: false };
  const search: Search = {
    reader,
    today: now.today,
    routines: await listRecords(reader, 'Routine'),
    terms: [longest, Number(words.length === 1), JSON.stringify(words)],
    matches(text) {
      const folded = foldText(text);
      return words.every((word) => folded.includes(word));
    },
  };

  const past = await findUpToToday(search, days + 1);
  const found = [...past.slice(0, days).reverse().flat(), ...(await findAfterToday(search))];
  return {
    logged: found.filter((block) => hasBegun(block, now)).reverse(),
    planned: found.filter((block) => !hasBegun(block, now)),
    hasEarlier: past.length > days,
  };
}

/** Each date's matching blocks, newest date first: at least `wanted` dates, if there are that many. */
async function findUpToToday(search: Search, wanted: number, tried = wanted): Promise<Found[][]> {
  const { routines, matches, today } = search;
  const due = routines.flatMap((routine) => datesDue(routine, matches, today, tried));
  const dates = [...new Set([...due, ...(await datesStored(search, tried))])]
    .sort((a, b) => compareText(b, a))
    .slice(0, tried);

  // Whether a routine fills a date depends on all of that date's records.
  const entries = await selectEntries(
    search,
    `scope IN (SELECT value FROM json_each(?))
     AND (+scope IN (SELECT value FROM json_each(?)) OR ${MATCHES})`,
    JSON.stringify(dates),
    JSON.stringify(due),
  );
  const byDate = new Map(dates.map((date) => [date, [] as DiaryEntry[]]));
  for (const entry of entries) byDate.get(entry.date)?.push(entry);
  const found = [...byDate]
    .map(([date, own]) => entriesShown(date, routines, own).filter(({ text }) => matches(text)))
    .filter((shown) => shown.length > 0)
    .map(blocksOf);

  const isShort = found.length < wanted && dates.length === tried;
  return isShort ? findUpToToday(search, wanted, 2 * tried) : found;
}

/** Only what the user wrote, since a routine's dates have no end. */
async function findAfterToday(search: Search): Promise<Found[]> {
  return blocksOf(await selectEntries(search, `scope > ? AND ${MATCHES}`, search.today));
}

/** The latest dates up to today on which a stored entry matches. */
async function datesStored({ reader, today, terms }: Search, count: number) {
  async function datesAmong(entries: string) {
    const query = `SELECT json_quote(scope) AS data FROM (SELECT DISTINCT scope FROM ${entries}
      WHERE ${MATCHES} AND scope <= ? ORDER BY scope DESC LIMIT ?)`;
    return selectData<CalendarDate>(reader, query, ...terms, today, count);
  }
  const recent = await datesAmong(LATEST_ENTRIES);
  return recent.length === count ? recent : datesAmong(ALL_ENTRIES);
}

/** `condition` takes `values`, and ends with `MATCHES`. */
async function selectEntries({ reader, terms }: Search, condition: string, ...values: string[]) {
  const query = `SELECT json_group_array(json(data)) AS data FROM ${BY_DATE} AND ${condition}`;
  return (await selectData<DiaryEntry[]>(reader, query, ...values, ...terms)).flat();
}

/** Joins adjacent hours that are alike, earliest block first. */
function blocksOf(entries: Omit<Found, 'hours'>[]): Found[] {
  const blocks: Found[] = [];
  entries.sort((a, b) => compareText(a.date + a.slot, b.date + b.slot) || a.hour - b.hour);
  for (const { date, hour, slot, text, segmentId, fromRoutineId } of entries) {
    const last = blocks.at(-1);
    const follows = last?.date === date && last.slot === slot && last.hour + last.hours === hour;
    if (follows && areAlike(last, { text, segmentId })) last.hours += 1;
    else blocks.push({ date, hour, slot, hours: 1, text, segmentId, fromRoutineId });
  }
  return blocks.sort((a, b) => compareText(a.date, b.date) || a.hour - b.hour);
}
