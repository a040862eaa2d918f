import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import {
  button,
  EMAIL,
  expect,
  expectSynced,
  goOffline,
  restart,
  slot,
  test,
} from './support/fixtures';
import { signInThroughPopup } from './support/hostedPage';

/** Unpacks the tarball beside links to its own dependencies alone, and returns its command. */
function unpackInto(folder: string) {
  const pack = ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder];
  const tarball = execFileSync('npm', pack, { encoding: 'utf8' }).trim();
  execFileSync('tar', ['xzf', tarball], { cwd: folder });
  const { bin, dependencies } = JSON.parse(
    readFileSync(join(folder, 'package/package.json'), 'utf8'),
  );
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link, 'junction');
  }
  return join(folder, 'package', bin['hourly-diary']);
}

test('the packed command serves sign-in and a diary, outside the checkout', async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'hourly-diary-'));
  const server = spawn(unpackInto(folder), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
  });
  const exited = once(server, 'exit');
  let output = '';
  for (const stream of [server.stdout, server.stderr])
    stream.on('data', (text) => (output += text));

  try {
    await expect.poll(() => output, { timeout: 30_000 }).toContain('running at');
    await page.goto(/http:\S+/.exec(output)[0]);
    const lastCode = () => /Sign-in code for .*: (\d{6})/.exec(output)[1];
    await signInThroughPopup(page, { lastCode }, EMAIL);

    await slot(page, 9).click();
    await page.getByRole('textbox', { name: 'Entry' }).fill('Gym');
    await button(page, 'Save').click();
    await expect(slot(page, 9)).toContainText('Gym');
    await expectSynced(page);
    await goOffline(page);
    await restart(page);
    await expect(slot(page, 9)).toContainText('Gym');
  } finally {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true });
  }
});
