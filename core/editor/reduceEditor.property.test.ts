import fc from 'fast-check';
import { driveEditor } from '../../test/driveEditor';
import { openNodeDiary } from '../../test/nodeDiary';
import { slotsAfter } from '../slotChanges';
import { slotKey } from '../slots';
import { addressesOf } from '../spans';
import { foldText, tidyText } from '../text';

const RUNS = { seed: 20270106, numRuns: Number(process.env.EDITOR_RUNS ?? 80) };
const DATES = ['2027-01-06', '2027-01-07'];

// Few slots and few texts, at the day's end, so that events keep meeting.
const date = fc.constantFrom(DATES[0], DATES[0], DATES[1]);
const hour = fc.integer({ min: 19, max: 22 });
const slot = fc.constantFrom('A', 'A', 'B');
const address = fc.record({ date, hour, slot });
const span = fc
  .tuple(address, hour)
  .map(([at, last]) => ({ ...at, hours: Math.max(1, last + 1 - at.hour) }));
const segment = fc.constantFrom('health', 'career');
const phrase = fc.constantFrom('Work', 'Lunch', 'Gym and sauna');
const text = fc.oneof(
  phrase,
  phrase,
  fc.constantFrom('Lu', 'zz', ' Work ', '', '\u200b', 'x'.repeat(281)),
);
const words = { text: phrase, segmentId: fc.option(segment) };
const event = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const now = fc.tuple(date, hour).map(([day, at]) => new Date(`${day}T${at}:30`));
const open = event('open', { at: address });
const typing = event('type', { text, recalled: fc.option(segment) });
const LOOKING = [
  open,
  event('goTo', { position: fc.record({ hour, slot }) }),
  event('endSpan', { lastHour: hour }),
  event('handOver', { to: fc.constantFrom('move', 'routine') }),
  ...['close', 'toggleUntil', 'selectRun', 'refresh'].map((type) => event(type)),
];
const anyEvent = fc.oneof(
  ...LOOKING,
  { arbitrary: open, weight: 5 },
  { arbitrary: typing, weight: 8 },
  { arbitrary: event('saveAndNext'), weight: 3 },
  { arbitrary: event('undo'), weight: 3 },
  ...['save', 'clear', 'emptyField', 'discardDraft', 'redo'].map((type) => event(type)),
  event('pickSegment', { id: segment }),
  event('correct', { text: phrase }),
  event('takeOffer', { offer: fc.record(words), now }),
  event('takeOffer', { offer: fc.record({ ...words, hours: fc.integer({ min: 2, max: 5 }) }) }),
  event('takeOffer', { offer: fc.record({ ...words, beside: fc.record(words) }) }),
  event('takeRun', { hours: fc.integer({ min: 2, max: 5 }), now }),
  { arbitrary: event('move', { from: span, to: address }), weight: 3 },
  event('copyDay', { from: date, to: date }),
);
const events = fc.array(anyEvent, { minLength: 1, maxLength: 60, size: 'max' });

const shown = (slots) =>
  Object.entries(slots)
    .filter(([, one]) => one.entry || one.draft || one.otherTexts.length > 0)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, { entry, draft, otherTexts }]) => ({
      key,
      entry,
      draft: draft?.values.text,
      otherTexts,
    }));

async function everything(editor) {
  const days = await Promise.all(DATES.map(editor.day));
  return days.flatMap(({ slots }, day) =>
    shown(slots).map((one) => ({ ...one, date: DATES[day] })),
  );
}
const entriesIn = (all) =>
  all.flatMap(({ date, key, entry }) => (entry ? [{ date, key, entry }] : []));
const textsIn = (all) =>
  all.flatMap(({ entry, draft }) => [entry?.text, draft?.trim()]).filter(Boolean);

/** Plays events on a new diary, calling `check` around each. */
async function play(sequence, check = async () => {}) {
  const diary = await openNodeDiary();
  const editor = driveEditor(diary);
  await editor.save({ date: DATES[0], hour: 20, slot: 'A' }, 'Physio');
  editor.state = { ...editor.state, done: [], correctable: null };
  const start = await everything(editor);
  for (const one of sequence) {
    const before = {
      state: editor.state,
      days: await Promise.all(DATES.map(editor.day)),
      all: await everything(editor),
    };
    const outcome = await editor.send({ visitId: editor.state.correctable?.id ?? 0, ...one });
    await check({ editor, event: one, before, outcome, all: await everything(editor) });
  }
  return { diary, editor, start };
}
const holds = (check) =>
  fc.assert(
    fc.asyncProperty(events, async (all) => void (await play(all, check))),
    RUNS,
  );

test('no saved or typed text goes without an Undo or a Redo that brings it back', () =>
  holds(async ({ editor, event: { type, offer }, before, all }) => {
    // Keys edit the field as they do anywhere, so for them only what is saved counts.
    const isKeyboard = type === 'type' || type === 'correct';
    const had = type === 'correct' ? [] : textsIn(isKeyboard ? entriesIn(before.all) : before.all);
    const gone = had.filter((one) => !textsIn(all).includes(one));
    if (gone.length === 0) return;
    const [back, forth] = type === 'undo' ? ['redo', 'undo'] : ['undo', 'redo'];
    await editor.send({ type: back });
    expect(textsIn(await everything(editor))).toEqual(expect.arrayContaining(gone));
    await editor.send({ type: forth });
    expect(entriesIn(await everything(editor))).toEqual(entriesIn(all));

    const { values, saved } = before.state.visit ?? {};
    const discards =
      offer && values.text !== saved?.text && !foldText(offer.text).includes(foldText(values.text));
    if (discards) expect(entriesIn(all)).toEqual(entriesIn(before.all));
  }));

test('undoing everything restores the days exactly', () =>
  fc.assert(
    fc.asyncProperty(events, async (sequence) => {
      const { editor, start } = await play(sequence);
      while (editor.state.done.length > 0) {
        expect((await editor.send({ type: 'undo' })).report.type).toBe('undid');
      }
      expect(entriesIn(await everything(editor))).toEqual(entriesIn(start));
    }),
    RUNS,
  ));

test('only looking at slots writes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      events,
      fc.array(fc.oneof(...LOOKING), { minLength: 10 }),
      async (sequence, looks) => {
        const { editor } = await play([...sequence, { type: 'close' }]);
        for (const look of looks) expect((await editor.send(look)).changes).toEqual([]);
      },
    ),
    RUNS,
  ));

test('what is saved is what was shown', () =>
  holds(async ({ editor, event: { type }, before, outcome, all }) => {
    for (const [index, day] of DATES.entries()) {
      const painted = slotsAfter(day, before.days[index].slots, outcome.changes);
      expect(shown((await editor.day(day)).slots)).toEqual(shown(painted));
    }
    const now = editor.state.visit;
    if (now && tidyText(now.values.text) !== '') {
      const { entry, draft } = await editor.slot(now.at);
      expect(tidyText(draft?.values.text ?? entry.text)).toBe(tidyText(now.values.text));
    }

    const { visit } = before.state;
    if (!visit || !type.startsWith('save') || now?.refused) return;
    for (const at of addressesOf(visit.span)) {
      const here = ({ date: day, key }) => day === at.date && key === slotKey(at);
      if (at.hour !== visit.at.hour && before.all.find(here)?.draft) {
        expect(all.find(here)).toEqual(before.all.find(here));
      } else {
        const { entry } = await editor.slot(at);
        expect(entry?.text ?? '').toBe(tidyText(visit.values.text));
        if (entry) expect(entry.segmentId).toBe(visit.values.segmentId);
      }
    }
  }));

test('one phone never produces "Also written on another device"', () =>
  holds(async ({ editor, all }) => {
    expect(all.flatMap(({ otherTexts }) => otherTexts)).toEqual([]);
    const { saved, replaces } = editor.state.visit ?? {};
    if (saved) expect(replaces).toContain(saved.text);
  }));
