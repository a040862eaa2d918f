import { ENTITIES, type Entity, type RecordTypes } from '../entities';
import { SYNC_LIMITS } from '../limits';
import { laterOf } from '../stamps';
import { matchByWords } from './byWords';
import { notesOf } from './notes';
import { mergeParts } from './parts';
import { isAutomatic, otherTextsOf, textsOnScreen, typedTextOf } from './shown';
import { recordOf, stateOf, textPartOf } from './state';
import { mergeWritings } from './writings';

export * from './shown';

// The one merge, for the server and for local saves. It has three rules:
//   1. Each field takes its newer value (parts.ts).
//   2. A typed text stays, shown or in `otherTexts`, until either side has seen it replaced.
//   3. An entry has the colour and task last chosen for it, in any of its wordings (writings.ts).

/** The outbox item that a record came in. `replaces` is missing where it is a copy, not an edit. */
interface Item {
  id: string;
  replaces?: readonly string[];
}

export function mergeRecord<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  incoming: RecordTypes[E],
  item?: Item,
): RecordTypes[E] {
  const isPlain = !incoming.sync && !item?.replaces && otherTextsOf(entity, incoming).length === 0;
  const merged = isPlain && !stored ? incoming : mergeTwo(entity, stored, incoming, item);
  return ENTITIES[entity].finish?.(merged, stored, incoming) ?? merged;
}

function mergeTwo<E extends Entity>(
  entity: E,
  stored: RecordTypes[E] | undefined,
  incoming: RecordTypes[E],
  item?: Item,
): RecordTypes[E] {
  const notes = notesOf(incoming);
  const held = stateOf(entity, stored);
  // The fields that merge with the text may be left out too, and then keep their values.
  const leftOut = item && !notes && textPartOf(entity, held.parts)?.fields;
  const sent = stateOf(entity, { ...leftOut, ...incoming });
  const parts = mergeParts(entity, held.parts, sent.parts, !notes);

  let both = [...held.writings, ...sent.writings];
  const sentText = textPartOf(entity, sent.parts);
  if (sentText && item && (item.replaces || !notes)) {
    const winner = typedTextOf(entity, textPartOf(entity, parts)?.fields);
    const writesText = sentText.at === sent.updatedAt && !isAutomatic(incoming);
    both = matchByWords(held.writings, sent.writings, {
      itemId: item.id,
      notes,
      at: sent.updatedAt,
      text: writesText ? typedTextOf(entity, incoming) : '',
      replaces: item.replaces?.filter((text) => text !== winner) ?? [],
    });
  }

  const writings = mergeWritings(both);
  const forgotten = new Set(writings.filter(({ text }) => !text).slice(0, -SYNC_LIMITS.replaced));
  return recordOf(entity, {
    updatedAt: laterOf(held.updatedAt, sent.updatedAt),
    parts,
    writings: writings.filter((one) => !forgotten.has(one)),
  });
}

/** How many texts a record holds, counting the same words again for each phone that typed them. */
export function countWritings(entity: Entity, record?: RecordTypes[Entity]): number {
  return (record && notesOf(record)?.writings?.length) ?? textsOnScreen(entity, record).length;
}
