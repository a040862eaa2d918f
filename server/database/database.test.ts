import { sql } from 'kysely';
import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { entryItem, entryItems, oneOfEach } from '../../test/pushItems';
import { startStandIn } from '../../test/standIn';
import { eraseUserData } from '../accounts/deletion';
import { finishDeletions } from './erasedRecords';
import { migrate } from './migrations';

describe.each(ENGINES)('on %s', (engine) => {
  const server = serverOn(engine);

  test('of transactions that arrive together, one that fails is undone alone', async () => {
    const { write, queries } = server.database;
    const outcomes = await Promise.allSettled(
      ['a', 'fails', 'b'].map((id) =>
        write(async (transaction) => {
          await transaction
            .insertInto('codeRequest')
            .values({ id, address: '', client: '', requestedAt: 0 })
            .execute();
          if (id === 'fails') throw new Error('Refused');
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const rows = await queries.selectFrom('codeRequest').select('id').orderBy('id').execute();
    expect(rows).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  test('a deletion that was cut short shows and backs up no record, and is then finished', async () => {
    const phone = await signedIn(server);
    for (const first of [0, 400]) await phone.push(entryItems(phone.userId, 400, first));
    const each = oneOfEach(phone.userId);
    await phone.push(Object.values(each));
    const seen = { deletionRequestedAt: new Date().toISOString() };
    await server.database.write((queries) =>
      eraseUserData(queries, phone.userId, seen.deletionRequestedAt),
    );

    const again = await signedIn(server, phone.email);
    expect([(await again.pull(seen)).status, (await again.push([], seen)).status]).toEqual([
      503, 503,
    ]);
    expect(await again.get(`/sync/records/${each.Goal.recordId}`)).toEqual({ change: null });
    expect(await again.get('/me')).toMatchObject({ paperTone: 'cream' });
    const goals = await server.platform('GET', `/platform/accounts/${phone.email}/goals`);
    expect(goals.body).toEqual({ cycles: [] });
    expect((await server.backup()).join()).not.toContain('"records"');

    await finishDeletions(server.database);
    expect(await again.records(seen)).toEqual([]);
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
