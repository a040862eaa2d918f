import type { Database, Queries, Work } from './database';

interface Job {
  work: Work<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

/**
 * SQLite transactions that arrive together share one commit, and so one wait for the disk. Each
 * succeeds or fails on its own, and none is answered before the commit.
 */
export function groupCommits(queries: Queries, run: (sql: string) => void): Database['write'] {
  let waiting: Job[] = [];

  async function attempt(job: Job, connection: Queries) {
    run('savepoint job');
    try {
      const result = await job.work(connection);
      return () => job.resolve(result as never);
    } catch (error) {
      run('rollback to job');
      return () => job.reject(error);
    } finally {
      run('release job');
    }
  }

  async function commit(jobs: Job[], connection: Queries) {
    const answers = [];
    run('begin immediate');
    try {
      for (const job of jobs) answers.push(await attempt(job, connection));
      run('commit');
    } catch (error) {
      run('rollback');
      throw error;
    }
    for (const answer of answers) answer();
  }

  function flush() {
    const jobs = waiting;
    waiting = [];
    queries
      .connection()
      .execute((connection) => commit(jobs, connection))
      .catch((error) => jobs.forEach((job) => job.reject(error)));
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
