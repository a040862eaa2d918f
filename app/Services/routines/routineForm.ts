import { calendarDateOf, shiftDate, weekdayOf } from '@Core/calendar';
import type { DiaryEntry } from '@Core/records';
import {
  fieldsOf,
  NEW_ROUTINE,
  routineBlocks,
  sortedWeekdays,
  type RoutineFields,
} from '@Core/routines';
import { slotKey } from '@Core/slots';
import type { Span } from '@Core/spans';
import { foldText, phraseOf } from '@Core/text';
import type { Reader } from '../database/Diary';
import { readFormDraft } from '../database/formDrafts';
import { listRecords, selectData } from '../database/records';

export const ROUTINE_DRAFTS = 'routines';
const RECENT_DAYS = 28;

type LoggedSpan = Span & Pick<DiaryEntry, 'text' | 'segmentId'>;

/** What the form opens on: the block that holds a routine, a span to repeat, or neither. */
interface FormSubject {
  routineId?: string;
  prefill?: LoggedSpan;
  /** The days first ticked for that span, which a reopened draft must keep. */
  weekdays?: number[];
}

export type RoutineFormView = Awaited<ReturnType<typeof readRoutineForm>>;

/** Ticks the span's own weekday, and those on which its text was lately logged in those hours. */
async function fieldsFrom(reader: Reader, span: LoggedSpan): Promise<RoutineFields> {
  const { date, text, segmentId, hour, hours, slot } = span;
  const today = calendarDateOf(reader.now());
  const uses = await selectData<DiaryEntry>(
    reader,
    'SELECT data FROM records WHERE phrase = ? AND scope BETWEEN ? AND ?',
    foldText(text),
    shiftDate(today, -RECENT_DAYS),
    date > today ? date : today,
  );
  const inSpan = uses
    .filter((use) => use.hour >= hour && use.hour < hour + hours)
    .filter((use) => phraseOf(use.text) === phraseOf(text));
  const weekdays = sortedWeekdays([span, ...inSpan].map((use) => weekdayOf(use.date)));
  return { ...NEW_ROUTINE, text, segmentId, hour, hours, slot, weekdays };
}

export async function readRoutineForm(reader: Reader, about: FormSubject) {
  const { routineId, prefill } = about;
  // A draft can lead to a routine that has since been deleted.
  const routines = await listRecords(reader, 'Routine');
  const block = routineBlocks(routines).find((hours) => hours.some(({ id }) => id === routineId));
  const found = block ? fieldsOf(block) : prefill ? await fieldsFrom(reader, prefill) : NEW_ROUTINE;
  const weekdays = about.weekdays ?? found.weekdays;
  const source = prefill ? `${prefill.date} ${slotKey(prefill)}` : 'nothing';
  return {
    ids: block?.map(({ id }) => id) ?? [],
    saved: { ...found, weekdays },
    draft: await readFormDraft<RoutineFields>(reader, {
      id: routineId ?? `routine from ${source}`,
      scope: ROUTINE_DRAFTS,
      about: prefill ? { ...about, weekdays } : about,
    }),
  };
}
