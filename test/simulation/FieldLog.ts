const NOT_FIELDS = ['updatedAt', 'sync', 'otherTexts', 'progress', 'createdAt', 'late', 'filledBy'];

export const RATED_GOALS = [1, 2, 3].map((n) => `00000000-0000-4000-9000-00000000000${n}`);

/** A record's fields, with each of a pulse's ratings as one. */
export function fieldsOf(record) {
  const fields = Object.entries(record).filter(([name]) => !NOT_FIELDS.includes(name));
  return { ...Object.fromEntries(fields), ...record.progress };
}

/** Which fields each edit meant to change, for checking that only a later change undid one. */
export class FieldLog {
  private changes = new Map<string, { at: string; value: unknown; isCertain: boolean }[]>();
  private leftOut = new Set<string>();

  /** `saved` is the record after the edit. The edit changed `names`, and may have changed `others`. */
  note(user, saved, names: string[], others: string[] = []) {
    const fields = fieldsOf(saved);
    // A push from 0.1.0 may change all that it carries, and nothing that it leaves out.
    const isWhole = user.release === '0.1.0';
    const carried = isWhole
      ? [...Object.keys(fields), ...(saved.progress ? RATED_GOALS : [])].filter(
          (name) => name !== 'priority',
        )
      : [];
    for (const name of new Set([...carried, ...names, ...others])) {
      const key = `${saved.id} ${name}`;
      const change = {
        at: saved.updatedAt,
        value: fields[name],
        isCertain: names.includes(name),
      };
      this.changes.set(key, [...(this.changes.get(key) ?? []), change]);
    }
  }

  leaveOut(id: string) {
    this.leftOut.add(id);
  }

  /** The fields of a record that do not hold what their latest change gave them. */
  undoneIn(record): string[] {
    if (this.leftOut.has(record.id)) return [];
    const fields = fieldsOf(record);
    return [...this.changes].flatMap(([key, changes]) => {
      const [id, name] = key.split(' ');
      const latest = changes
        .flatMap(({ at, isCertain }) => (isCertain ? at : []))
        .sort()
        .at(-1);
      if (id !== record.id || !latest) return [];
      return changes.some(({ at, value }) => at >= latest && value === fields[name]) ? [] : name;
    });
  }
}
