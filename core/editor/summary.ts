import { isSameContent, type EntryContent } from '../entryContent';
import type { SlotChange } from '../slotChanges';

/** Some hours, in order, and the different texts in them. */
export interface Touched {
  hours: number[];
  texts: string[];
}

function touchedBy(
  changes: SlotChange[],
  pick: (write: SlotChange['entry']) => EntryContent | null | undefined | false,
): Touched {
  const picked = changes.flatMap(({ address, entry }) => {
    const content = pick(entry);
    return content ? [{ hour: address.hour, text: content.text }] : [];
  });
  return {
    hours: [...new Set(picked.map(({ hour }) => hour))].sort((a, b) => a - b),
    texts: [...new Set(picked.map(({ text }) => text))],
  };
}

/** What changes do, as the user would tell it. The note before Save and every message use this. */
export function summarise(all: SlotChange[]) {
  const changes = all.filter(({ entry }) => !isSameContent(entry.shown ?? null, entry.content));
  const losesWords = ({ shown, content }: SlotChange['entry']) =>
    content && shown?.text !== content.text && shown;
  return {
    written: touchedBy(changes, ({ content }) => content),
    /** Entries whose words were changed, or that others took the place of. */
    overwritten: touchedBy(changes, losesWords),
    /** Of those, the ones that others took the place of. */
    replaced: touchedBy(changes, (write) => write.isNew && losesWords(write)),
    emptied: touchedBy(changes, ({ shown, content }) => !content && shown),
    /** Other versions, from a conflict, that are given up. */
    dropped: [
      ...new Set(
        all.flatMap(({ entry: { replaces, shown, content } }) =>
          replaces.filter((text) => text !== shown?.text && text !== content?.text),
        ),
      ),
    ],
    isRecolouring: changes.every(
      ({ entry: { shown, content } }) =>
        !content || (shown?.text === content.text && shown.segmentId !== content.segmentId),
    ),
  };
}
