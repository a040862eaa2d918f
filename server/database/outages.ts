// Failures that come from the database's state, by SQLite's and PostgreSQL's error codes.

const codeOf = (error: unknown) => String((error as { code?: unknown } | undefined)?.code);

export class BusyError extends Error {}

/** A lock, a timeout or a lost connection. The same request may well succeed in a moment. */
export const isBusy = (error: unknown) =>
  error instanceof BusyError ||
  /^(SQLITE_BUSY|55P03|57014|25P03|40P01|53300|57P0|ECONNREFUSED)/.test(codeOf(error));

/** A full, failing or read-only disk, which lasts until the operator acts. */
export const cannotStore = (error: unknown) =>
  /^(SQLITE_(FULL|IOERR|READONLY)|53100|58030|25006)/.test(codeOf(error));
