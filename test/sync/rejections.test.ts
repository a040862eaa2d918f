import { accountPerTest, refusal } from './phones';

const account = accountPerTest();

/** Spoils the next push's items with this text on the way, so that the real server rejects them. */
function rejectOnce(phone, text: string) {
  phone.intercept('/sync/push', async (_, { items, ...rest }) => {
    const { accessToken } = JSON.parse(phone.keychain).tokens;
    for (const { payload } of items) if (payload.text === text) payload.hour = 99;
    const { body } = await phone.server.call(accessToken, 'POST', '/sync/push', { items, ...rest });
    return Response.json(body);
  });
}

async function phoneWithRejected(text: string) {
  const phone = await account.phone();
  await phone.sync();
  await phone.save(9, text);
  rejectOnce(phone, text);
  await phone.sync();
  return phone;
}

test('a rejected item stays pending with its reason, holds up nothing, and can be retried', async () => {
  const phone = await phoneWithRejected('Gym');
  await phone.save(10, 'Swim');
  await phone.restart();
  await phone.sync();
  const [item] = await phone.outbox();
  expect(item.rejection).toMatch(/hour/);
  expect([phone.badge, await account.serverTexts()]).toEqual(['1 pending', ['Swim']]);
  await phone.engine.retry(item);
  expect([phone.badge, await account.serverTexts()]).toEqual(['synced', ['Gym', 'Swim']]);
});

test('a rejected item hides nothing from other phones, and Discard needs the server', async () => {
  const [phone, other] = [await phoneWithRejected('Gym'), await account.phone()];
  await other.save(9, 'Swim');
  await other.sync();
  await phone.sync();
  const [item] = await phone.outbox();
  account.server.setMode('offline');
  await expect(phone.engine.discard(item)).rejects.toThrow();
  expect(await phone.texts()).toEqual(['Gym', 'Swim']);
  account.server.setMode('online');
  await phone.engine.discard(item);
  expect([phone.badge, await phone.texts()]).toEqual(['synced', ['Swim']]);
});

test('Discard goes back one rejected edit at a time, and at last to no record', async () => {
  const phone = await phoneWithRejected('Gym');
  await phone.save(9, 'Swim');
  rejectOnce(phone, 'Swim');
  await phone.sync();
  const [first, second] = await phone.outbox();
  await phone.engine.discard(second);
  expect(await phone.texts()).toEqual(['Gym']);
  await phone.engine.discard(first);
  expect(await phone.entry(9)).toBeUndefined();
});

test('a later accepted edit supersedes a rejected one that the user saw it replace', async () => {
  const phone = await phoneWithRejected('Gym');
  await phone.save(9, 'Swim');
  await phone.sync();
  expect([phone.badge, await phone.outbox()]).toEqual(['synced', []]);
});

test('a rejected text that a later edit displaced unseen is kept', async () => {
  const phone = await phoneWithRejected('Gym');
  await phone.save(9, 'From an old draft', []);
  await phone.sync();
  expect(await phone.texts()).toEqual(['From an old draft', 'Gym']);
  await phone.engine.retry((await phone.outbox())[0]);
  expect(await account.serverTexts()).toEqual(['From an old draft', 'Gym']);
});

test('a batch that is too large is split, and only an item too large alone is rejected', async () => {
  const phone = await account.phone();
  for (let hour = 5; hour < 15; hour++) await phone.save(hour, hour === 9 ? 'Huge' : `At ${hour}`);
  const fits = (items) => items.length <= 3 && items.every(({ payload }) => payload.hour !== 9);
  const proxy = (pass, { items }) => (fits(items) ? pass() : new Response('No', { status: 413 }));
  phone.intercept('/sync/push', proxy, Infinity);
  await phone.sync();
  expect(await account.serverTexts()).toHaveLength(9);
  expect(await phone.outbox()).toMatchObject([
    {
      payload: { text: 'Huge' },
      rejection: expect.stringMatching(/^Something between this phone/),
    },
  ]);
});

test.each([403, 404, 409, 500])('a %i for the whole request rejects no item', async (status) => {
  const phone = await account.phone();
  await phone.save(9, 'Gym');
  phone.intercept('/sync/push', () => refusal(status));
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 1, rejected: 0, problem: 'server' });
});
