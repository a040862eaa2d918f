// Runs the sync simulation: [--runs N] [--seed N] [--replay PATH] [--without 2|8|10|13]
// `--replay` takes the path that a failure printed, and shrinks that scenario.
// `--without` takes a rule of docs/sync.md out of the bundled copy, to show that the run then fails.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const WITHOUT_RULE = {
  2: {
    file: 'core/stamps.ts',
    code: 'Math.max(now.getTime(), Date.parse(previous) + 1)',
    becomes: 'now.getTime()',
  },
  8: {
    file: 'server/sync/push.ts',
    code: 'rows.set(key, {',
    becomes: 'if (body !== stored?.body) rows.set(key, {',
  },
  10: { file: 'core/merge.ts', code: 'kept.add(typedText(loser))', becomes: '' },
  13: {
    file: 'app/Services/sync/typedSince.ts',
    code: 'newWords.get(value.trim())',
    becomes: '({ words: value, typedAt: 1 })',
  },
};

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    replay: { type: 'string' },
    without: { type: 'string' },
  },
});
const removal = WITHOUT_RULE[values.without];
if (values.without && !removal) throw new Error('--without takes 2, 8, 10 or 13');

function removeRule({ onLoad }) {
  const source = readFileSync(removal.file, 'utf8');
  if (!source.includes(removal.code)) throw new Error(`The rule has moved from ${removal.file}`);
  const contents = source.replace(removal.code, removal.becomes);
  onLoad({ filter: /\.ts$/ }, ({ path }) =>
    path === resolve(removal.file) ? { contents, loader: 'ts' } : undefined,
  );
}

const outfile = resolve(`dist/simulation/without-${values.without ?? 'nothing'}.mjs`);
await build({
  entryPoints: ['test/simulation/simulate.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  plugins: removal ? [{ name: 'remove-rule', setup: removeRule }] : [],
});

const { simulate } = await import(pathToFileURL(outfile));
try {
  await simulate({ runs: Number(values.runs), seed: Number(values.seed), replay: values.replay });
  console.log(`All ${values.runs} scenarios held.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
