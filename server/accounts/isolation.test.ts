import { ENGINES, serverOn, signedIn } from '../../test/engines';
import { itemOf, oneOfEach } from '../../test/pushItems';

describe.each(ENGINES)('another user who knows every id, on %s', (engine) => {
  const server = serverOn(engine);
  let owner, other, items, before;
  const ownersView = async () => [
    await owner.records(),
    await owner.get('/me'),
    (await server.platform('GET', `/platform/accounts/${owner.email}/goals`)).body,
  ];

  beforeEach(async () => {
    [owner, other] = [await signedIn(server), await signedIn(server)];
    items = oneOfEach(owner.userId, 'Private');
    await owner.push(Object.values(items));
    const plan = { plan: 'Private', status: 'active' };
    await server.platform('PUT', `/platform/accounts/${owner.email}/subscription`, plan);
    before = await ownersView();
  });

  test('reads nothing through any route', async () => {
    const paths = [
      '/me',
      '/sync/pull',
      '/subscription',
      '/wheel/segments',
      '/wheel/annual-snapshot',
    ];
    paths.push(...Object.values(items).map(({ recordId }) => `/sync/records/${recordId}`));
    paths.push('/sync/records/%25', `/platform/accounts/${owner.email}/goals`);
    for (const path of paths) {
      const answer = JSON.stringify(await other.get(`${path}?userId=${owner.userId}`));
      expect(answer).not.toContain('Private');
      expect(answer).not.toContain(owner.userId);
    }
  });

  test.each([false, true])(
    'changes nothing by pushing those ids (deleted: %s)',
    async (deleted) => {
      for (const userId of [owner.userId, other.userId]) {
        const newer = { userId, deleted, updatedAt: '2099-01-01T00:00:00.000Z' };
        const typed = {
          text: 'Mine',
          title: 'Mine',
          note: 'Mine',
          wentWell: 'Mine',
          target: null,
          didnt: '',
          change: '',
        };
        const copies = Object.values(items).map(({ id, entity, payload }) => ({
          ...itemOf(entity, { ...payload, ...newer, ...typed }),
          id,
        }));
        const { body } = await other.push(copies, { userId: owner.userId });
        expect(body.results[0].status).toBe('rejected');
      }
      expect(await ownersView()).toEqual(before);
      expect(JSON.stringify(await other.records())).not.toContain('Private');
    },
  );

  test("attaches nothing to the owner's week", async () => {
    const { Goal, Action, DailyTask } = oneOfEach(other.userId, 'Mine');
    await other.push([
      itemOf('Goal', { ...Goal.payload, cycleId: items.Cycle.recordId }),
      itemOf('Action', { ...Action.payload, goalId: items.Goal.recordId }),
      itemOf('DailyTask', { ...DailyTask.payload, actionId: items.Action.recordId }),
    ]);
    expect(await ownersView()).toEqual(before);
    const goals = await server.platform('GET', `/platform/accounts/${other.email}/goals`);
    expect(goals.body).toEqual({ cycles: [] });
  });

  test('deletes only their own data', async () => {
    await other.call('POST', '/me/deletion-request', { userId: owner.userId });
    expect(await ownersView()).toEqual(before);
    expect((await owner.refresh()).status).toBe(200);
  });
});
