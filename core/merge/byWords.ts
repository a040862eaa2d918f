import { ENTRY_DETAILS } from '../entryContent';
import { isLater, type Stamp } from '../stamps';
import { lastChangeOf, type SyncNotes, type Writing } from './notes';
import { firstWritingOf, idOf, tagFrom, withoutText } from './writings';

// The API lets a client name texts by their words alone, in `replaces`, and write them with no tag.
// The merge goes by ids, so this gives such an edit the ids that it would have had.

export interface WordedEdit {
  itemId: string;
  notes?: SyncNotes;
  at: Stamp;
  /** The text that it writes, if any. That takes the place of the same words written earlier. */
  text: string;
  replaces: readonly string[];
}

/** Both sides' writings, ready to merge. */
export function matchByWords(held: Writing[], sent: Writing[], edit: WordedEdit): Writing[] {
  const knowsIds = edit.notes?.replaced !== undefined;
  const listed = new Set(sent.filter(({ text }) => !text).map(idOf));
  let count = sent.length;
  const newTag = () => tagFrom(edit.itemId, ++count);

  const isNamed = ({ text, at }: Writing) =>
    text === edit.text ? isLater(edit.at, at) : !!text && edit.replaces.includes(text);
  // A phone may know a writing by its stamp alone, if it was tagged here after the phone sent it.
  const isListed = (one: Writing) => listed.has(idOf(one)) || listed.has(one.at);
  const replaced = held.filter((one) => isNamed(one) && (!knowsIds || isListed(one)));
  const replacedIds = new Set(replaced.map(idOf));
  // Stored texts can share an id. One that the edit did not name gets its own, and so stays.
  const sharesId = (one: Writing) => replacedIds.has(idOf(one)) || (!one.tag && isListed(one));

  return [
    ...held.map((one) => {
      if (replaced.includes(one)) return withoutText(one);
      return one.text && sharesId(one) ? { ...one, tag: newTag() } : one;
    }),
    ...(knowsIds ? sent : sent.map((one) => identify(one, held, edit, newTag()))),
  ];
}

function identify(sent: Writing, held: Writing[], edit: WordedEdit, newTag: string) {
  const { notes, replaces } = edit;
  const isLeftAlone = notes && sent.at !== notes.asOf;
  const sameStamp = held.filter(({ at }) => at === sent.at);
  const known =
    sameStamp.find(({ text }) => text === sent.text) ??
    sameStamp.find(({ text }) => !text && isLeftAlone);
  if (known) return { ...sent, tag: known.tag };

  // New words count as a rewording only if the notes say that the colour and task were left alone.
  const isSaved = sent.text === edit.text;
  const isRewording =
    isSaved && notes && ENTRY_DETAILS.every((name) => lastChangeOf(name, notes) !== sent.at);
  const reworded = isRewording && held.find(({ text }) => text && text === replaces[0]);
  const tag = ((isLeftAlone || isSaved) && sent.tag) || newTag;
  return { ...sent, tag, first: reworded ? firstWritingOf(reworded) : undefined };
}
