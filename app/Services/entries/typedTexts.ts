import { entryId } from '@Core/ids';
import type { SlotChange } from '@Core/slotChanges';
import type { Writer } from '../database/Diary';
import { getDraft } from '../database/drafts';
import { noteTyping } from '../database/typing';

/** Notes what the keyboard added in an operation. Call it before the changes are stored. */
export async function noteTypedTexts(writer: Writer, changes: readonly SlotChange[]) {
  // A span repeats one text, which was typed once: in the hour that has its draft, or else the first.
  const typedOver = new Map<string, { text: string } | null | undefined>();
  for (const { address, entry, isTyped } of changes) {
    const text = isTyped && entry.content?.text;
    if (!text) continue;
    const stored = await getDraft<{ text: string }>(writer, entryId(writer.userId, address));
    if (stored || !typedOver.has(text)) typedOver.set(text, stored?.values ?? entry.shown);
  }
  for (const [text, before] of typedOver) await noteTyping(writer, { text }, before);
}
