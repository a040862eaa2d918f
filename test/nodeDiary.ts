import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { Diary } from '@Services/database/Diary';

/** The app's `SqlConnection` over real SQLite in Node. */
export function nodeConnection(database = new Database(':memory:')) {
  const statements = new Map();
  const prepared = (sql) => {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql);
  };
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, ...values) => void prepared(sql).run(...values),
    all: async (sql, ...values) => prepared(sql).all(...values),
    close: async () => void database.close(),
  };
}

export function openNodeDiary(options = {}) {
  return Diary.open({
    userId: 'user',
    sql: options.sql ?? nodeConnection(),
    now: () => new Date(2027, 0, 6, 13, 20),
    newId: randomUUID,
    ...options,
  });
}
