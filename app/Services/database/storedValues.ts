import type { Reader, Writer } from './Diary';
import { selectData } from './records';

/** A named JSON value that stays on this phone, such as the sync cursor or a cached response. */
export function storedValue<T>(name: string) {
  return {
    async get(reader: Reader): Promise<T | undefined> {
      const query = 'SELECT data FROM stored_values WHERE name = ?';
      return (await selectData<T>(reader, query, name)).at(0);
    },
    async set(writer: Writer, value: T): Promise<void> {
      const query = 'INSERT OR REPLACE INTO stored_values (name, data) VALUES (?, ?)';
      await writer.sql.run(query, name, JSON.stringify(value));
      writer.touch('Values', name);
    },
  };
}
