import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';

/** What outlives a run of the app: real SQLite files and the keychain. */
export class Disk {
  readonly folder = mkdtempSync(join(tmpdir(), 'phone-'));
  readonly keychain = new Map();
  /** While it is set, every statement that changes a row fails. */
  isFull = false;
  private open = new Map();

  /** The diaries on the phone, with their logs. */
  diaryFiles() {
    return readdirSync(this.folder).filter((name) => name.includes('.db'));
  }

  /** Reads the open diary, past the app. */
  query(sql, ...values) {
    const [, database] = [...this.open].find(([path]) => path.endsWith('.db'));
    return database.prepare(sql).all(...values);
  }

  remove() {
    rmSync(this.folder, { recursive: true });
  }

  secureStoreModule(run) {
    const { keychain } = this;
    return {
      getValueWithKeyAsync: run.async((key) => keychain.get(key) ?? null),
      setValueWithKeyAsync: run.async((value, key) => void keychain.set(key, value)),
      deleteValueWithKeyAsync: run.async((key) => void keychain.delete(key)),
    };
  }

  /** Follows expo-sqlite's SQLiteModule.swift and SQLiteModule.kt. */
  sqliteModule(run) {
    const { open } = this;
    run.onKill(() => {
      open.forEach((database) => database.close());
      open.clear();
    });

    const syncAndAsync = (functions) =>
      Object.fromEntries(
        Object.entries(functions).flatMap(([name, work]) => [
          [`${name}Sync`, work],
          [`${name}Async`, run.async(work, 'disk')],
        ]),
      );

    const begin = (sql) => {
      run.log.sql.push(sql);
      if (this.isFull && /^\s*(insert|update|delete|replace)/i.test(sql)) {
        throw new Error('Error code 13: database or disk is full');
      }
    };

    function NativeDatabase(path) {
      return syncAndAsync({
        init: () => void (open.has(path) || open.set(path, new Database(path))),
        isInTransaction: () => open.get(path).inTransaction,
        prepare: (statement, sql) => statement.hold(open.get(path).prepare(sql)),
        exec(sql) {
          begin(sql);
          open.get(path).exec(sql);
        },
        close() {
          open.get(path).close();
          open.delete(path);
        },
      });
    }

    function NativeStatement() {
      let statement;
      let rows = [];
      return {
        hold: (prepared) => void (statement = prepared),
        ...syncAndAsync({
          run(_database, bound) {
            begin(statement.source);
            const values = Object.values(bound);
            if (!statement.reader) {
              const { changes, lastInsertRowid } = statement.run(values);
              return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
            }
            rows = statement.raw().all(values);
            return { changes: 0, lastInsertRowId: 0, firstRowValues: rows.shift() ?? [] };
          },
          step: () => rows.shift() ?? null,
          getAll: () => rows.splice(0),
          getColumnNames: () =>
            statement.reader ? statement.columns().map(({ name }) => name) : [],
          finalize: () => void (statement = undefined),
        }),
      };
    }

    return {
      defaultDatabaseDirectory: this.folder,
      NativeDatabase,
      NativeStatement,
      ...syncAndAsync({
        ensureDatabasePathExists: () => undefined,
        deleteDatabase(path) {
          if (open.has(path)) throw new Error(`Unable to delete ${path}, which is currently open`);
          if (!existsSync(path)) throw new Error(`Database ${path} not found`);
          rmSync(path);
        },
      }),
    };
  }
}
