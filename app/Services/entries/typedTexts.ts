import type { EntryValues } from '@Core/day';
import { entryId } from '@Core/ids';
import type { SlotChange } from '@Core/slotChanges';
import type { Writer } from '../database/Diary';
import { getDraft } from '../database/drafts';
import { noteTyping } from '../database/typing';

/** Notes what the keyboard added in an operation. Call it before the changes are stored. */
export async function noteTypedTexts(writer: Writer, changes: readonly SlotChange[]) {
  // A span repeats one text, which was typed once: in the hour that has its draft, or else the first.
  const typedOver = new Map<string, { text: string } | null | undefined>();
  for (const { address, entry, draft, isTyped } of changes) {
    const text = isTyped && (entry?.content ?? draft?.values)?.text;
    if (!text) continue;
    const stored = await getDraft<EntryValues>(writer, entryId(writer.userId, address));
    // A first draft lists the entry that it was begun over ahead of any other texts.
    const shown = entry ? entry.shown : { text: draft?.replaces[0] ?? '' };
    if (stored || !typedOver.has(text)) typedOver.set(text, stored?.values ?? shown);
  }
  for (const [text, before] of typedOver) await noteTyping(writer, { text }, before);
}
