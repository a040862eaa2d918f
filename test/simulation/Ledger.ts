import { EntryLog } from './EntryLog';
import { FieldLog } from './FieldLog';

interface Debt {
  place: string;
  text: string;
  writers: { release?: string }[];
  /** The users who saw this text leave this place since it was last written there. */
  sawItGo: Set<{ release?: string }>;
}

/**
 * What the users wrote and what they saw go, noted from the screen's side. It never reads
 * `replaces`, so it can catch an operation that names the wrong text there.
 */
export class Ledger {
  private debts = new Map<string, Debt>();
  /** Texts that someone cleared or typed over, as against moved. */
  private destroyed = new Set<string>();
  /** Records that a user wrote or cleared, which no fill or default may hold in the end. */
  readonly edited = new Set<string>();
  readonly closedCycles = new Set<string>();
  /** Each pulse as it was submitted by a phone that knew of none. */
  firstPulses = [];
  readonly fields = new FieldLog();
  readonly entries = new EntryLog();
  /** Discarding an edit that replaced a text rightly brings that text back. */
  hasDiscarded = false;

  wrote(user, place: string, text: string) {
    const debt = this.debtOf(place, text);
    debt.writers.push(user);
    // An earlier release names a text by its words, so it can take the same words written later.
    debt.sawItGo = new Set([...debt.sawItGo].filter((one) => one !== user && one.release));
  }

  sawMoved(user, place: string, text: string) {
    this.debtOf(place, text).sawItGo.add(user);
  }

  sawDestroyed(user, place: string, texts: string[]) {
    for (const text of texts) {
      this.sawMoved(user, place, text);
      this.destroyed.add(text);
    }
  }

  discarded(place: string, texts: string[]) {
    this.hasDiscarded = true;
    this.sawDestroyed({ release: 'any' }, place, texts);
    this.edited.delete(place);
    this.closedCycles.delete(place);
    this.fields.leaveOut(place);
    this.firstPulses = this.firstPulses.filter(({ id }) => id !== place);
  }

  wasWritten(place: string, text: string) {
    return this.debtOf(place, text).writers.length > 0;
  }

  /** Takes the texts that each place holds in the end, and lists those that vanished unseen. */
  losses(held: Map<string, string[]>): string[] {
    const anywhere = new Set([...held.values()].flat());
    return [...this.debts.values()]
      .filter(({ writers }) => writers.length > 0)
      .filter(({ place, text, sawItGo }) =>
        sawItGo.size === 0
          ? !held.get(place)?.includes(text)
          : !this.destroyed.has(text) && !anywhere.has(text),
      )
      .map(({ text }) => text);
  }

  /** The texts that are back in a place where they were written once and seen to go. */
  returns(held: Map<string, string[]>): string[] {
    return [...this.debts.values()]
      .filter(
        ({ writers, sawItGo }) =>
          writers.length === 1 && [...sawItGo].some((user) => !user.release),
      )
      .filter(({ place, text }) => held.get(place)?.includes(text))
      .map(({ text }) => text);
  }

  private debtOf(place: string, text: string): Debt {
    const key = `${place} ${text}`;
    if (!this.debts.has(key)) this.debts.set(key, { place, text, writers: [], sawItGo: new Set() });
    return this.debts.get(key);
  }
}
