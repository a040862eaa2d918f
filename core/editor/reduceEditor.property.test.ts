import fc from 'fast-check';
import { changeSlots } from '@Services/entries/changeSlots';
import { readDay } from '@Services/entries/readDay';
import { at, memoryEditor, TODAY, TOMORROW } from '../../test/memoryEditor';
import { openNodeDiary } from '../../test/nodeDiary';
import { HOURS, SLOTS } from '../slots';
import { addressesOf } from '../spans';
import { tidyText } from '../text';
import { hasEdit } from './history';
import { nextHour } from './saving';

const SEED = 20270106;

// Few slots and few texts, at the day's end, so that events keep meeting.
const date = fc.constantFrom(TODAY, TODAY, TOMORROW);
const hour = fc.integer({ min: 18, max: 22 });
const address = fc.record({ date, hour, slot: fc.constantFrom('A', 'A', 'B') });
const span = fc
  .tuple(address, hour)
  .map(([first, last]) => ({ ...first, hours: Math.max(1, last + 1 - first.hour) }));
const segment = fc.constantFrom('health', 'career');
const phrase = fc.constantFrom('Work', 'Lunch', 'Gym and sauna');
const odd = fc.constantFrom('Work late', ' Work ', '', '\u200b', 'x'.repeat(281));
const words = { text: phrase, segmentId: fc.option(segment) };
const event = (type, fields = {}, weight = 1) => ({
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  weight,
});
const anyEvent = fc.oneof(
  event('open', { at: address }, 7),
  event('type', { text: fc.oneof(phrase, odd), recalled: fc.option(segment) }, 8),
  event('selectUntil', { hour: hour.map((last) => last + 1) }, 4),
  event('pickSegment', { id: segment }, 2),
  event('answer', { answer: fc.constantFrom('save', 'discard', 'keepEditing') }, 3),
  event('useChip', { chip: fc.record(words) }),
  event('useChip', { chip: fc.record({ ...words, hours: fc.integer({ min: 2, max: 4 }) }) }),
  event('useChip', { chip: fc.record({ ...words, beside: fc.record(words) }) }),
  event('move', { from: span, to: address }, 4),
  event('copyDay', { from: date, to: date }),
  ...['saveAndNext', 'save', 'undo', 'toggleBlock'].map((type) => event(type, {}, 3)),
  ...['clear', 'redo', 'close', 'pickUp', 'makeRoutine'].map((type) => event(type)),
);
const events = fc.array(anyEvent, { minLength: 1, maxLength: 50, size: 'max' });

const keyOf = (one) => `${one.date} ${one.hour}${one.slot}`;
const ADDRESSES = [TODAY, TOMORROW].flatMap((day) =>
  HOURS.slice(-6).flatMap((row) => SLOTS.map((slot) => at(row, slot, day))),
);
const slotsOf = (editor) => ADDRESSES.map((one) => editor.slot(one.hour, one.slot, one.date));
const entriesOf = (editor) => slotsOf(editor).map(({ entry }) => entry);
const looksOf = (entry) => entry && `${entry.text} ${entry.segmentId}`;

/** The hours that a sentence names, such as 9 and 10 for "09:00–11:00". */
const hoursIn = (sentence) =>
  HOURS.filter((row) =>
    [...sentence.matchAll(/(\d\d):00–(\d\d):00/g)].some(
      ([, from, to]) => row >= +from && row < +to,
    ),
  );

const PLAN = [
  { type: 'open', at: at(19) },
  { type: 'useChip', chip: { text: 'Work', segmentId: 'career', hours: 3 } },
  { type: 'close' },
];

/** Plays events on a planned day. Each turn has what was on screen before, and what then differs. */
function play(sequence) {
  const editor = memoryEditor();
  const turns = [...PLAN, ...sequence].map((one) => {
    const { visit } = editor;
    const before = entriesOf(editor);
    const shown = visit && {
      note: editor.note,
      next: nextHour(visit, editor.days[visit.at.date].slots),
    };
    const outcome = editor.send(one);
    const all = entriesOf(editor).map((now, place) => ({
      ...ADDRESSES[place],
      was: before[place],
      now,
    }));
    const changed = all.filter(({ was, now }) => looksOf(was) !== looksOf(now));
    return { ...one, ...shown, visit, outcome, all, changed, said: editor.said };
  });
  return { editor, turns };
}

function holds(types, check) {
  let checked = 0;
  const property = fc.property(events, (sequence) => {
    for (const turn of play(sequence).turns.filter(({ type }) => types.includes(type))) {
      checked += turn.changed.length;
      check(turn);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
  expect(checked).toBeGreaterThan(20);
}

test('Save writes the hours in the header, and changes no other unless the note named it', () =>
  holds(['save', 'saveAndNext'], ({ visit, note, outcome, all, changed }) => {
    if (!visit || outcome.state.visit?.isRefused) return expect(changed).toEqual([]);
    const { edit, opened } = visit;
    const text = tidyText(edit.text);
    const isSelected = (one) => addressesOf(edit.span).map(keyOf).includes(keyOf(one));
    for (const { now } of text ? all.filter(isSelected) : [])
      expect(looksOf(now)).toBe(looksOf({ ...edit, text }));
    for (const one of changed) {
      const isEdited = one.now && !edit.isNew && looksOf(one.was) === looksOf(opened);
      if (one.was && one.was.text !== one.now?.text && !isEdited)
        expect(note).toContain(one.was.text);
      if (!isSelected(one))
        expect([one.now, hoursIn(note).includes(one.hour)]).toEqual([null, true]);
    }
  }));

test('a chip replaces only what the note named', () =>
  holds(['useChip'], ({ visit, note, changed }) => {
    const typed = tidyText(visit?.edit.text ?? '');
    for (const { was } of changed) if (was && was.text !== typed) expect(note).toContain(was.text);
  }));

test('Next lands where its button said', () =>
  holds(['saveAndNext'], ({ visit, next, outcome: { state } }) => {
    if (!visit || state.visit?.isRefused) return;
    expect(state.visit?.at).toEqual(next && at(next, 'A', visit.at.date));
    expect(next ?? 23).toBeGreaterThanOrEqual(visit.edit.span.hour + visit.edit.span.hours);
  }));

test('any other way out asks, or else only adds and loses no typing', () =>
  holds(['close', 'open', 'pickUp', 'makeRoutine'], ({ visit, outcome, all, changed }) => {
    expect(changed.filter(({ was }) => was)).toEqual([]);
    const text = tidyText(visit?.edit.text ?? '');
    if (outcome.state.visit?.leavingBy) expect(outcome.state.visit.edit).toBe(visit.edit);
    else if (text) expect(all.map(({ now }) => now?.text)).toContain(text);
  }));

test('each message names the hours and the words that really changed', () =>
  holds(
    ['save', 'saveAndNext', 'useChip', 'clear', 'answer', 'close', 'open', 'undo', 'redo'],
    ({ outcome, changed, said = '' }) => {
      if (outcome.report && outcome.report.step.action !== 'save') return;
      expect(hoursIn(said)).toEqual(HOURS.filter((row) => changed.some((one) => one.hour === row)));
      for (const { was, now } of changed) {
        for (const entry of [was, now]) if (entry) expect(said).toContain(entry.text);
        if (now && said.startsWith('Recoloured')) expect(was?.text).toBe(now.text);
      }
    },
  ));

test("a move, other than a swap, changes no other entry's date or hour", () =>
  holds(['move'], ({ from, outcome, all, changed }) => {
    const sorted = (side) => all.map((one) => looksOf(one[side])).sort();
    expect(sorted('now')).toEqual(sorted('was'));
    if (outcome.report?.step?.action === 'swap') return;
    for (const one of changed)
      if (one.was) expect(addressesOf(from).map(keyOf)).toContain(keyOf(one));
  }));

test('undoing everything empties the days, and redoing it all gives them back', () => {
  const property = fc.property(events, (sequence) => {
    const { editor } = play(sequence);
    const [days, edit] = [entriesOf(editor), hasEdit(editor.visit) && editor.visit.edit];
    let steps = 0;
    for (; editor.state.done.length > 0; steps++) editor.send('undo');
    expect(entriesOf(editor).filter(Boolean)).toEqual([]);
    for (; steps > 0; steps--) editor.send('redo');
    expect(entriesOf(editor)).toEqual(days);
    if (edit) expect(editor.visit.edit).toEqual(edit);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('the database holds what the screen showed, and one phone never conflicts with itself', () => {
  const filled = (slots) =>
    Object.entries(slots)
      .filter(([, { entry, otherTexts }]) => entry || otherTexts.length > 0)
      .map(([key, { entry, otherTexts }]) => [key, looksOf(entry), ...otherTexts].join(' | '))
      .sort();
  const property = fc.asyncProperty(events, async (sequence) => {
    const diary = await openNodeDiary();
    const { editor, turns } = play(sequence);
    for (const { outcome } of turns) await changeSlots(diary, outcome.changes);
    for (const day of [TODAY, TOMORROW]) {
      const { slots } = await diary.read((reader) => readDay(reader, day));
      expect(filled(slots)).toEqual(filled(editor.days[day].slots));
    }
    expect(slotsOf(editor).flatMap(({ otherTexts }) => otherTexts)).toEqual([]);
  });
  return fc.assert(property, { seed: SEED, numRuns: 100 });
});
