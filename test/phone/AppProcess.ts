import { nodeConnection } from '../nodeDiary';

export class KilledError extends Error {}

/** One run of the app. Once it is killed, nothing that it began can touch the phone again. */
export class AppProcess {
  alive = true;
  /** How many more storage calls succeed before the process is killed. */
  fuse = Infinity;
  private databases = [];

  kill() {
    this.alive = false;
    for (const database of this.databases.splice(0)) {
      if (database.inTransaction) database.exec('ROLLBACK');
    }
  }

  /** Wraps each function of a storage interface, so that it burns the fuse and fails once dead. */
  guard(storage, isOpen = () => true) {
    const guarded =
      (work) =>
      async (...values) => {
        if (this.alive && this.fuse-- <= 0) this.kill();
        if (!this.alive) throw new KilledError();
        if (!isOpen()) throw new Error('The database is closed');
        return work(...values);
      };
    return Object.fromEntries(Object.entries(storage).map(([name, work]) => [name, guarded(work)]));
  }

  /** Closing the connection leaves the in-memory database, as it would leave a file. */
  connect(database) {
    this.databases.push(database);
    let isOpen = true;
    const close = async () => void (isOpen = false);
    return this.guard({ ...nodeConnection(database), close }, () => isOpen);
  }
}
