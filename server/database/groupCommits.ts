import type Sqlite from 'better-sqlite3';
import { LOCK_WAIT_MS, type Database, type Queries, type Work } from './database';
import { isBusy } from './outages';
import { withoutWaiting } from './sqliteLocks';

const RETRY_MS = 2;

interface Job {
  work: Work<unknown>;
  deadline: number;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

/**
 * SQLite transactions that arrive together share one commit, and so one wait for the disk. Each
 * succeeds or fails on its own, and none is answered before the commit.
 */
export function groupCommits(
  sqlite: Sqlite.Database,
  queries: Queries,
  run: (sql: string) => void,
): Database['write'] {
  let waiting: Job[] = [];

  async function attempt(job: Job, connection: Queries) {
    run('savepoint job');
    try {
      const result = await job.work(connection);
      run('release job');
      return () => job.resolve(result as never);
    } catch (error) {
      // On a full disk SQLite ends the whole transaction by itself.
      if (!sqlite.inTransaction) throw error;
      run('rollback to job');
      run('release job');
      return () => job.reject(error);
    }
  }

  async function commit(jobs: Job[], connection: Queries) {
    const answers = [];
    withoutWaiting(sqlite, () => run('begin immediate'));
    try {
      for (const job of jobs) answers.push(await attempt(job, connection));
      run('commit');
    } finally {
      if (sqlite.inTransaction) run('rollback');
    }
    for (const answer of answers) answer();
  }

  async function flush() {
    const jobs = waiting;
    waiting = [];
    try {
      await queries.connection().execute((connection) => commit(jobs, connection));
    } catch (error) {
      for (const job of jobs) {
        // Another process, such as a restore, is writing. None of the work has begun.
        if (isBusy(error) && performance.now() < job.deadline) setTimeout(add, RETRY_MS, job);
        else job.reject(error);
      }
    }
  }

  function add(job: Job) {
    if (waiting.push(job) === 1) setImmediate(flush);
  }

  return (work) =>
    new Promise((resolve, reject) =>
      add({ work, deadline: performance.now() + LOCK_WAIT_MS, resolve, reject }),
    );
}
