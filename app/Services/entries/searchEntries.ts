import type { CalendarDate } from '@Core/calendar';
import type { EntryContent } from '@Core/entryContent';
import type { Span } from '@Core/spans';
import { foldText } from '@Core/text';
import type { Reader } from '../database/Diary';
import { selectData } from '../database/records';

/** An entry that matches, or a whole run of it. */
export type Found = Span & Pick<EntryContent, 'text' | 'segmentId'>;

// The longest word turns nearly every row away, before the slower test of all the words.
const MATCHES = `phrase IS NOT NULL AND instr(phrase, ?) > 0
  AND (? OR NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(phrase, value) = 0))`;

const LATEST_ENTRIES = `(SELECT phrase, scope FROM records INDEXED BY records_by_scope
  WHERE entity = 'DiaryEntry' ORDER BY scope DESC LIMIT 2000)`;

// This index holds all that is asked, so ten years are searched without reading one record.
const ALL_ENTRIES = 'records INDEXED BY records_by_phrase';

function joinRuns(entries: Found[]): Found[] {
  const runs: Found[] = [];
  for (const entry of entries) {
    const run = runs.at(-1);
    const follows =
      run?.date === entry.date && run.slot === entry.slot && run.hour + run.hours === entry.hour;
    if (follows && run.text === entry.text && run.segmentId === entry.segmentId) run.hours += 1;
    else runs.push(entry);
  }
  return runs;
}

/**
 * The newest entries that hold every typed word, in any order and as any part of a word. It gives
 * whole dates, enough of them to hold `hours` matching hours.
 */
export async function searchEntries(reader: Reader, typed: string, hours: number) {
  const words = foldText(typed).split(' ');
  const [longest] = words.sort((a, b) => b.length - a.length);
  if (!longest) return { found: [], hasMore: false };
  const terms = [longest, Number(words.length === 1), JSON.stringify(words)];

  async function datesAmong(entries: string) {
    const query = `SELECT json_group_array(scope) AS data
      FROM (SELECT scope FROM ${entries} WHERE ${MATCHES} ORDER BY scope DESC LIMIT ?)`;
    return (await selectData<CalendarDate[]>(reader, query, ...terms, hours)).flat();
  }
  const recent = await datesAmong(LATEST_ENTRIES);
  const dates = recent.length === hours ? recent : await datesAmong(ALL_ENTRIES);

  const [entries = []] = await selectData<Found[]>(
    reader,
    `SELECT json_group_array(json_object(
       'date', scope, 'hour', data -> 'hour', 'slot', data -> 'slot', 'hours', 1,
       'text', data -> 'text', 'segmentId', data -> 'segmentId'
     ) ORDER BY scope, data ->> 'slot', data ->> 'hour') AS data
     FROM records INDEXED BY records_by_scope
     WHERE entity = 'DiaryEntry' AND scope IN (SELECT value FROM json_each(?)) AND ${MATCHES}`,
    JSON.stringify(dates),
    ...terms,
  );
  const found = joinRuns(entries).sort((a, b) =>
    a.date === b.date ? b.hour - a.hour : a.date < b.date ? 1 : -1,
  );
  return { found, hasMore: dates.length === hours };
}
