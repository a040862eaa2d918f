// Installs the dependencies if the lock file has changed since they were last installed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { run } from './run.mjs';

const STAMP = 'node_modules/.installed-lock';

const lockHash = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockHash()) {
  const command = existsSync('node_modules/.package-lock.json') ? 'install' : 'ci';
  console.log('Installing packages. The first time takes a few minutes, as SQLite is compiled.');
  // The app's packages are all development ones, which NODE_ENV=production would leave out.
  // `npm run --silent` passes its silence on, which would hide why an install failed.
  run(`npm ${command} --include=dev --loglevel=warn`);
  writeFileSync(STAMP, lockHash());
}
