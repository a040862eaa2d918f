export const DETAILS = ['segmentId', 'taskId'];

interface Entry {
  choices: { name: string; value: unknown; at: string }[];
  /** False where the story allows more than one of its choices to stand. */
  isExact: boolean;
}

/** Which texts are wordings of one entry, and every colour and task that was chosen for it. */
export class EntryLog {
  private entries = new Map<string, Entry>();

  /** `saved` holds a new entry. */
  began(saved) {
    const entry = { choices: [], isExact: true };
    this.join(saved, entry);
    this.chose(saved, DETAILS);
  }

  reworded(saved, formerText: string, isExact: boolean) {
    const entry = this.entries.get(`${saved.id} ${formerText}`);
    entry.isExact &&= isExact;
    this.join(saved, entry);
  }

  chose(saved, names: string[]) {
    const { choices } = this.entries.get(`${saved.id} ${saved.text}`);
    choices.push(...names.map((name) => ({ name, value: saved[name], at: saved.updatedAt })));
  }

  /** The details that this text has, though they were only ever chosen for another entry. */
  strayIn(id: string, content): string[] {
    const { choices } = this.entries.get(`${id} ${content.text}`);
    return DETAILS.filter(
      (name) =>
        content[name] && !choices.some((one) => one.name === name && one.value === content[name]),
    );
  }

  /** The details in which it does not have its entry's latest choice. */
  undoneIn(id: string, content): string[] {
    const { choices, isExact } = this.entries.get(`${id} ${content.text}`);
    return DETAILS.filter((name) => {
      const own = choices.filter((one) => one.name === name);
      const latest = own.filter(({ at }) => own.every((other) => other.at <= at));
      return isExact && !latest.some(({ value }) => value === content[name]);
    });
  }

  /** Two entries with the same words in one slot show as one, with the choices of either. */
  private join({ id, text }, entry: Entry) {
    const twin = this.entries.get(`${id} ${text}`);
    this.entries.set(`${id} ${text}`, entry);
    if (!twin || twin === entry) return;
    entry.choices.push(...twin.choices);
    entry.isExact = false;
    for (const [key, one] of this.entries) if (one === twin) this.entries.set(key, entry);
  }
}
