const NOT_FIELDS = ['updatedAt', 'sync', 'otherTexts', 'progress', 'createdAt', 'late', 'filledBy'];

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
    // The released app's push may change all that it carries, and nothing that it leaves out.
    const carried = user.isReleased
      ? Object.keys(fields).filter((name) => name !== 'priority')
      : [];
    for (const name of new Set([...carried, ...names, ...others])) {
      const key = `${saved.id} ${name}`;
      const change = {
        at: saved.updatedAt,
        value: fields[name],
        isCertain: names.includes(name) && (!user.isReleased || name in fields),
      };
      this.changes.set(key, [...(this.changes.get(key) ?? []), change]);
    }
  }

  /** The changes up to this stamp were to an entry that has been cleared, so none is owed. */
  waive(id: string, name: string, upTo: string) {
    for (const change of this.changes.get(`${id} ${name}`) ?? []) {
      if (change.at <= upTo) change.isCertain = false;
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
