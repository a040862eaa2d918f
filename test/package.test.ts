import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The sign-in page reads this one from disk.
const FONT = '@expo-google-fonts/space-grotesk';

// Fastify's, held at the last release that installs on Node 20 without a warning.
const PINNED = 'light-my-request';

test('an operator installs what the server needs, and none of the app’s packages', async () => {
  const { metafile } = await build({
    entryPoints: ['server/cli.ts'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]))
    .filter((name) => !name.startsWith('node:'));
  expect(Object.keys(dependencies).sort()).toEqual(
    [...new Set([...imported, FONT, PINNED])].sort(),
  );
});
