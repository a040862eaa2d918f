import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startStandIn } from '../test/standIn';
import {
  test as base,
  button,
  EMAIL,
  expect,
  expectSignedIn,
  goOffline,
  leaveAndReturn,
  openTab,
  restart,
} from './support/fixtures';
import { signInThroughPopup } from './support/hostedPage';

// Each test serves its own copy of the build, so that it can release a second version.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async webDir({}, provide, { outputDir }) {
    const webDir = join(outputDir, 'web');
    cpSync('dist/web', webDir, { recursive: true });
    await provide(webDir);
  },
  async server({ webDir }, provide) {
    const server = await startStandIn({ listen: true, webDir });
    await provide(server);
    await server.close();
  },
});

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Releases a version with another title, and waits until the page has downloaded it. */
async function release(page, webDir) {
  await untilStored(page);
  const index = join(webDir, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('</title>', ' 2</title>'));
  execFileSync(process.execPath, ['scripts/service-worker.mjs', webDir]);
  await leaveAndReturn(page);
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await expect.poll(() => page.evaluate(isWaiting), { timeout: 30_000 }).toBe(true);
}

test('the app reopens with no connection, fonts included', async ({ openPhone, server }) => {
  const page = await openPhone();
  await goOffline(page);
  server.setMode('offline');
  await page.close();

  const reopened = await page.context().newPage();
  await reopened.goto(`${server.url}/?from=bookmark`);
  await expectSignedIn(reopened);
  const fonts = await reopened.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(['loaded', 'loaded']);
});

test('the worker never answers for the API or the sign-in page, nor keeps them', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ email: null });
  await untilStored(page);
  const pathsAnswered = { worker: [], network: [] };
  page.context().on('response', (response) => {
    const by = response.fromServiceWorker() ? 'worker' : 'network';
    pathsAnswered[by].push(new URL(response.url()).pathname);
  });
  await signInThroughPopup(page, server, EMAIL);
  await expect
    .poll(() => pathsAnswered.network)
    .toEqual(expect.arrayContaining(['/me', '/sync/pull', '/signed-in']));

  const kept = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  const BUILD_FILE = /^\/(_expo\/|assets\/|index.html$|launch.js$|favicon.ico$)/;
  expect([...kept, ...pathsAnswered.worker].filter((path) => !BUILD_FILE.test(path))).toEqual([]);
});

test('a new version waits while someone types, and runs at the next launch', async ({
  openPhone,
  webDir,
}) => {
  const page = await openPhone();
  await openTab(page, 'Account');
  await button(page, 'Routines').click();
  await button(page, 'Add routine').click();
  const field = page.getByRole('textbox', { name: 'Routine' });
  await field.fill('Half typed');

  await release(page, webDir);
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText('open in another tab')).toBeVisible();
  await secondTab.close();
  await expect(field).toHaveValue('Half typed');
  await expect(page).toHaveTitle('Hourly Diary');

  await goOffline(page);
  await restart(page);
  await expect(page).toHaveTitle('Hourly Diary 2');
});
