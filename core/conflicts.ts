import { slotAt, type DaySlots, type SlotState } from './day';
import { NO_CONTENT, type EntryContent } from './entryContent';
import type { SlotChange } from './slotChanges';
import type { SlotAddress } from './slots';
import { addressesOf, type Span } from './spans';

/** Adjacent hours that have the same versions to choose from. */
export interface BlockConflict extends Span {
  /** One with no text is the slot left empty. */
  versions: EntryContent[];
}

function versionsIn({ entry, otherTexts, otherDetails }: SlotState): EntryContent[] {
  const others = otherTexts.map((text) => ({ ...NO_CONTENT, ...otherDetails?.[text], text }));
  return [entry ?? NO_CONTENT, ...others];
}

const textsOf = (versions: EntryContent[]) => versions.map(({ text }) => text);

export function conflictAt(
  slots: DaySlots,
  { date, hour, slot }: SlotAddress,
): BlockConflict | null {
  const versionsAt = (at: number) => versionsIn(slotAt(slots, { hour: at, slot }));
  const versions = versionsAt(hour);
  if (versions.length === 1) return null;
  const choiceAt = (at: number) => JSON.stringify(textsOf(versionsAt(at)).sort());
  let [first, last] = [hour, hour];
  while (choiceAt(first - 1) === choiceAt(hour)) first -= 1;
  while (choiceAt(last + 1) === choiceAt(hour)) last += 1;
  return { date, hour: first, slot, hours: last - first + 1, versions };
}

/** Gives every hour the version with this text. One that has arrived since stays on offer. */
export function changesToKeep(
  text: string,
  conflict: BlockConflict,
  slots: DaySlots,
): SlotChange[] {
  const replaces = textsOf(conflict.versions).filter((other) => other && other !== text);
  return addressesOf(conflict).flatMap((address) => {
    const slot = slotAt(slots, address);
    const version = versionsIn(slot).find((one) => one.text === text);
    if (!version || slot.otherTexts.length === 0) return [];
    // A routine's fill that is chosen becomes the user's own entry.
    const content = text ? { ...version, fromRoutineId: null } : null;
    return {
      address,
      entry: { content, replaces, shown: slot.entry, isNew: version !== slot.entry },
    };
  });
}
