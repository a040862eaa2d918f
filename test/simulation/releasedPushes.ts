// This app's edits, rewritten into the form in which each earlier release pushes the same edit.
// After a restore they all send records as they pulled them, with no `replaces`.

const DETAILS = ['segmentId', 'taskId'];

/** Whole, and with none of the fields added since. It never rewrote a fill. */
function asFirstRelease(payload) {
  const { sync, filledBy, clearedAt, skips, blockId, history, storedUntil, priority, ...known } =
    payload;
  return sync?.refills ? payload : known;
}

/** With a stamp for each field, but no word of which entry a text belongs to. */
function asSecondRelease(payload) {
  if (!payload.sync) return payload;
  const { replaced, writings, tag, ...notes } = payload.sync;
  const { asOf } = notes;
  const own = writings?.find(({ text }) => text === payload.text);
  const isNewEntry = (notes.changedAt?.text ?? notes.since ?? asOf) === asOf && !own?.first;
  const changed = DETAILS.filter(
    (name) => payload.slot && payload.date && (isNewEntry || own?.[name]?.at === asOf),
  );
  const sync = {
    ...notes,
    changedAt: { ...notes.changedAt, ...Object.fromEntries(changed.map((name) => [name, asOf])) },
    writings: payload.otherTexts?.length
      ? writings.map(({ first, tag, ...one }) => one)
      : undefined,
    fates: replaced.map(({ at }) => ({
      writtenAt: at,
      checksum: '0a1b2c',
      kind: 'replaced',
      at: asOf,
    })),
  };
  return { ...payload, sync };
}

const FORMS = { '0.1.0': asFirstRelease, '0.2.0': asSecondRelease };

export function asReleased(release: string, item) {
  return item.payload.replaces ? { ...item, payload: FORMS[release](item.payload) } : item;
}
