import { entryId } from '../ids';
import type { DiaryEntry } from '../records';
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

/** A move gives way to an edit or a clear of the same words, and to a later move of them. */
function lostMoves(fates: Fate[]): Move[] {
  const beats = (rival: Fate, move: Move) =>
    rival.writtenAt === move.writtenAt &&
    rival.checksum === move.checksum &&
    (isMove(rival) ? fates.indexOf(rival) > fates.indexOf(move) : rival.kind !== 'leftOnOffer');
  return fates.filter(isMove).filter((move) => fates.some((rival) => beats(rival, move)));
}

/** A record for the move's destination that by itself changes nothing there. */
function destinationOf(userId: string, { move: { date, hour, slot } }: Move): DiaryEntry {
  const place = { id: entryId(userId, { date, hour, slot }), userId, date, hour, slot };
  const empty = { text: '', segmentId: null, taskId: null, fromRoutineId: null, otherTexts: [] };
  return { ...place, ...empty, deleted: true, updatedAt: AUTOMATIC_STAMP };
}

/** Takes the moved words out of the slot, and leaves them on offer there. */
function withdrawal(userId: string, move: Move): DiaryEntry {
  const fate: Fate = {
    writtenAt: move.at,
    checksum: move.checksum,
    kind: 'withdrawn',
    at: move.at,
  };
  return { ...destinationOf(userId, move), sync: { asOf: AUTOMATIC_STAMP, fates: [fate] } };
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
        const sync: SyncNotes = { asOf: updatedAt, since: AUTOMATIC_STAMP, changedAt };
        const content = { text: writing.text, deleted: false, [name]: detail.value };
        return [{ ...destinationOf(source.userId, move), ...content, updatedAt, sync }];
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
  const moves = fatesIn(merged).filter(isMove);
  if (moves.length === 0) return [];
  const passedOn = new Set(lostMoves(fatesIn(stored)).map((move) => JSON.stringify(move)));
  return [
    ...lostMoves(fatesIn(merged))
      .filter((move) => !passedOn.has(JSON.stringify(move)))
      .map((move) => withdrawal(merged.userId, move)),
    ...(stored ? forwardedDetails(stored, moves) : []),
    ...forwardedDetails(incoming, moves),
  ];
}
