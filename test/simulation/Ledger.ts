interface Debt {
  place: string;
  text: string;
  /** The users who saw this text leave this place, and have not put it back since. */
  sawItGo: Set<unknown>;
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
  private witnessesByDebt = new Map<string, Set<unknown>>();

  wrote(user, place: string, text: string) {
    const key = `${place} ${text}`;
    const sawItGo = this.witnesses(key);
    sawItGo.delete(user);
    this.debts.set(key, { place, text, sawItGo });
  }

  sawMoved(user, place: string, text: string) {
    this.witnesses(`${place} ${text}`).add(user);
  }

  sawDestroyed(user, place: string, texts: string[]) {
    for (const text of texts) {
      this.sawMoved(user, place, text);
      this.destroyed.add(text);
    }
  }

  wasWritten(place: string, text: string) {
    return this.debts.has(`${place} ${text}`);
  }

  /** Takes the texts that each place holds in the end, and lists those that vanished unseen. */
  losses(held: Map<string, string[]>): string[] {
    const anywhere = new Set([...held.values()].flat());
    return [...this.debts.values()]
      .filter(({ place, text, sawItGo }) =>
        sawItGo.size === 0
          ? !held.get(place)?.includes(text)
          : !this.destroyed.has(text) && !anywhere.has(text),
      )
      .map(({ text }) => text);
  }

  private witnesses(key: string) {
    if (!this.witnessesByDebt.has(key)) this.witnessesByDebt.set(key, new Set());
    return this.witnessesByDebt.get(key);
  }
}
