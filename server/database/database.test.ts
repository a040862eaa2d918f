import { sql } from 'kysely';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem } from '../../test/pushItems';
import { startStandIn } from '../../test/standIn';
import { migrate } from './migrations';

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverOn(engine);

  test('of transactions that arrive together, one that fails is undone alone', async () => {
    const { write, queries } = server.database;
    const outcomes = await Promise.allSettled(
      ['a', 'fails', 'b'].map((kind) =>
        write(async (transaction) => {
          await transaction
            .insertInto('platformData')
            .values({ userId: 'u', kind, body: '' })
            .execute();
          if (kind === 'fails') throw new Error('Refused');
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const rows = await queries.selectFrom('platformData').select('kind').orderBy('kind').execute();
    expect(rows).toEqual([{ kind: 'a' }, { kind: 'b' }]);
  });

  test('another secret is refused at start, saying what to do', async () => {
    await expect(startStandIn({ database: server.database })).rejects.toThrow('Set AUTH_SECRET');
  });

  test('a database from a newer release is refused and left whole', async () => {
    const phone = await signedIn(server);
    await phone.push([entryItem(phone.userId)]);
    await sql`insert into kysely_migration values ('999-later', '9999')`.execute(
      server.database.queries,
    );
    await expect(migrate(server.database)).rejects.toThrow('newer release');
    expect(await phone.records()).toHaveLength(1);
  });
});
