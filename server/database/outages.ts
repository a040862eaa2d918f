// Failures that come from the database's state, by SQLite's and PostgreSQL's error codes.

const codeOf = (error: unknown) => String((error as { code?: unknown } | undefined)?.code);

export class BusyError extends Error {}

const LOCKED_OR_SLOW = /^(SQLITE_BUSY|55P03|57014|25P03|40P01)/;
const NO_CONNECTION =
  /^(08|53300|57P0|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;
/** The `pg` package gives its own errors no code. */
const NO_CONNECTION_MESSAGE =
  /^(timeout exceeded when trying to connect|Connection terminated|Client .* is not queryable)/;

/** A lock, a timeout or a lost connection. The same request may well succeed in a moment. */
export const isBusy = (error: unknown) =>
  error instanceof BusyError ||
  LOCKED_OR_SLOW.test(codeOf(error)) ||
  NO_CONNECTION.test(codeOf(error)) ||
  (error instanceof Error && NO_CONNECTION_MESSAGE.test(error.message));

/** A full, failing or read-only disk, which lasts until the operator acts. */
export const cannotStore = (error: unknown) =>
  /^(SQLITE_(FULL|IOERR|READONLY)|53100|58030|25006)/.test(codeOf(error));
