// Builds dist/server and dist/web, each only if one of its sources has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './run.mjs';

const SHARED = ['core', 'assets', 'scripts', 'package.json', 'package-lock.json'];

const PARTS = {
  server: {
    sources: [...SHARED, 'server'],
    commands: [
      'esbuild server/cli.ts --bundle --platform=node --format=esm --packages=external' +
        ' --outfile=dist/server/cli.mjs --log-level=warning',
    ],
  },
  web: {
    sources: [
      ...SHARED,
      'app',
      'public',
      'web',
      'App.tsx',
      'index.ts',
      'app.config.ts',
      'metro.config.js',
    ],
    commands: [
      'expo export --platform web --output-dir dist/web',
      'esbuild web/launch.ts --bundle --minify --outdir=dist/web --log-level=warning',
      'node scripts/service-worker.mjs dist/web',
    ],
  },
};

function filesUnder(path) {
  if (!existsSync(path) || /\.test\.tsx?$/.test(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

for (const [name, { sources, commands }] of Object.entries(PARTS)) {
  const stamp = `dist/.${name}-sources`;
  const current = fingerprint(sources);
  const built = existsSync(`dist/${name}`) && existsSync(stamp) && readFileSync(stamp, 'utf8');
  if (built === current) continue;
  console.log(`Building dist/${name}…`);
  for (const command of commands) run(command);
  writeFileSync(stamp, current);
}
