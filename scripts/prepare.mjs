// npm runs this after installing a checkout, before packing one, and when it installs from git.
import { existsSync, realpathSync } from 'node:fs';
import { run } from './run.mjs';

const inOwnCheckout =
  realpathSync(process.env.npm_config_local_prefix ?? '.') === realpathSync('.');
const packing = ['pack', 'publish'].includes(process.env.npm_command);

if (inOwnCheckout && !packing) {
  // Building is left to `npm start` and `npm test`, which may be what started this install.
  if (existsSync('node_modules/husky')) run('husky');
} else {
  // Standard output is kept for the name of the tarball, and the outer npm's flags stay outside.
  run('npm run --silent build >&2', { npm_config_global: 'false', npm_config_dry_run: 'false' });
}
