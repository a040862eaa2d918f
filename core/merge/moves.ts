import { entryId } from '../ids';
import type { DiaryEntry } from '../records';
import type { SlotAddress } from '../slots';
import { AUTOMATIC_STAMP, isLater, laterOf, stampAfter } from '../stamps';
import { DETAILS } from './entries';
import type { Fate, SyncNotes } from './notes';
import { notesOf, stateOf } from './state';
import { fatesOf } from './writings';

// A move changes two slots, but meets another phone's edit only in the slot that it left. The
// server passes the outcome on to the slot that it went to, as one more record to merge there.

type Move = Fate & Required<Pick<Fate, 'move'>>;

const isMove = (fate: Fate): fate is Move => fate.move !== undefined;
const fatesIn = (entry?: DiaryEntry) => (entry && notesOf(entry)?.fates) ?? [];

const areOfOneWriting = (one: Fate, other: Fate) =>
  one.writtenAt === other.writtenAt && one.checksum === other.checksum;

/** A record for a slot that by itself changes nothing there. */
function blankAt(userId: string, { date, hour, slot }: SlotAddress): DiaryEntry {
  const place = { id: entryId(userId, { date, hour, slot }), userId, date, hour, slot };
  const empty = { text: '', segmentId: null, taskId: null, fromRoutineId: null, otherTexts: [] };
  return { ...place, ...empty, deleted: true, updatedAt: AUTOMATIC_STAMP };
}

/** A move gives way to an edit or a clear of the same words, and to a later move of them. */
function givesWay(move: Move, fates: Fate[]): boolean {
  const isBeatenBy = (rival: Fate) =>
    isMove(rival) ? fates.indexOf(rival) > fates.indexOf(move) : rival.kind !== 'leftOnOffer';
  return fates.some((rival) => areOfOneWriting(rival, move) && isBeatenBy(rival));
}

/** The fates in other slots that follow from an entry's own. */
function fatesElsewhere(entry: DiaryEntry): DiaryEntry[] {
  const { userId, date, hour, slot } = entry;
  const fates = fatesIn(entry);
  const noting = (address: SlotAddress, fate: Fate) => ({
    ...blankAt(userId, address),
    sync: { asOf: AUTOMATIC_STAMP, fates: [fate] },
  });

  return fates.flatMap((own) => {
    const { writtenAt, checksum, at, from } = own;
    if (isMove(own) && givesWay(own, fates)) {
      const here = { date, hour, slot, tag: own.tag, writtenAt };
      return noting(own.move, {
        writtenAt: at,
        tag: own.move.tag,
        checksum,
        kind: 'withdrawn',
        at,
        from: here,
      });
    }
    // Words were replaced here before their move gave way, so the move that won gives way too.
    const isReplaced = (other: Fate) => other.kind === 'replaced' && areOfOneWriting(other, own);
    return from && fates.some(isReplaced)
      ? noting(from, { writtenAt: from.writtenAt, tag: from.tag, checksum, kind: 'replaced', at })
      : [];
  });
}

/** Repeats at the destination a change of colour or link that the move had not seen. */
function forwardedDetails(source: DiaryEntry, moves: Move[]): DiaryEntry[] {
  return stateOf('DiaryEntry', source).writings.flatMap((writing) =>
    (fatesOf(writing, moves) as Move[]).flatMap((move) =>
      DETAILS.flatMap((name) => {
        const detail = writing[name];
        if (!detail || !isLater(detail.at, move.move.took[name])) return [];
        const updatedAt = laterOf(detail.at, stampAfter(move.at));
        const changedAt = { text: move.at, [name]: updatedAt };
        const sync: SyncNotes = {
          asOf: updatedAt,
          since: AUTOMATIC_STAMP,
          changedAt,
          tag: move.move.tag,
        };
        const content = { text: writing.text, deleted: false, [name]: detail.value };
        return [{ ...blankAt(source.userId, move.move), ...content, updatedAt, sync }];
      }),
    ),
  );
}

/** What must be merged into other slots, now that `stored` and `incoming` have become `merged`. */
export function consequencesOfMoves(
  stored: DiaryEntry | undefined,
  incoming: DiaryEntry,
  merged: DiaryEntry,
): DiaryEntry[] {
  if (!fatesIn(merged).some(({ move, from }) => move ?? from)) return [];
  const moves = fatesIn(merged).filter(isMove);
  const passedOn = new Set(stored && fatesElsewhere(stored).map((one) => JSON.stringify(one)));
  return [
    ...fatesElsewhere(merged).filter((one) => !passedOn.has(JSON.stringify(one))),
    ...(stored ? forwardedDetails(stored, moves) : []),
    ...forwardedDetails(incoming, moves),
  ];
}
