import { accountPerTest } from './phones';

const account = accountPerTest();

async function restoredWithout(phone, text: string) {
  const backup = await account.server.backup();
  await phone.save(9, text);
  await phone.sync();
  return () => account.server.restore(backup);
}

test('after a restore a phone sends what the backup lacks, with its other texts', async () => {
  const phone = await account.phone();
  const restore = await restoredWithout(phone, 'Gym');
  await phone.save(9, 'Swim', []);
  await phone.sync();
  await restore();
  await phone.sync();
  expect([phone.badge, await account.serverTexts()]).toEqual(['conflict', ['Gym', 'Swim']]);
});

test.each(['/sync/push', '/sync/pull'])('a restore just before %s loses nothing', async (path) => {
  const phone = await account.phone();
  const restore = await restoredWithout(phone, 'Gym');
  await phone.save(10, 'Swim');
  phone.intercept(path, (pass) => restore().then(pass));
  await phone.sync();
  expect(await account.serverTexts()).toEqual(['Gym', 'Swim']);
});
