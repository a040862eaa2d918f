// Runs the sync simulation: [--runs N] [--steps N] [--seed N] [--from N] [--replay PATH]
// [--without RULE] [--routines]. `--from` skips that many scenarios.
// `--routines` plays weeks of routine edits in place of one afternoon of everything.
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
    code: 'laterOf(now.toISOString(), stampAfter(previous))',
    becomes: 'now.toISOString()',
  },
  8: {
    file: 'server/sync/LockedRows.ts',
    code: 'const serverTime =',
    becomes: 'if (body === stored?.body) return; const serverTime =',
  },
  10: {
    file: 'core/merge/state.ts',
    code: '!!one.text)',
    becomes: '!!one.text).slice(-1)',
  },
  12: {
    file: 'app/Services/sync/restore.ts',
    code: 'json_insert(data,',
    becomes: "json_insert(json_remove(data, '$.sync.replaced'),",
  },
  13: { file: 'app/Services/sync/erasure.ts', code: 'at > moment', becomes: 'true' },
  14: { file: 'core/merge/edit.ts', code: 'restates.includes(name)', becomes: '!isText' },
  15: {
    file: 'core/merge/parts.ts',
    code: 'new Map([...stored, ...sent])',
    becomes: 'new Map([...stored, ...sent].filter(([name]) => sent.has(name) || isKeyOfMap(name)))',
  },
  16: {
    file: 'core/routineHistory.ts',
    code: 'start <= time',
    becomes: 'true',
  },
  17: { file: 'core/merge/edit.ts', code: 'edit.isNew ?', becomes: 'false ?' },
  18: { file: 'core/merge/writings.ts', code: 'at + tag', becomes: 'at' },
};

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '10000' },
    steps: { type: 'string', default: '160' },
    seed: { type: 'string', default: '1' },
    from: { type: 'string', default: '0' },
    replay: { type: 'string' },
    without: { type: 'string' },
    routines: { type: 'boolean' },
  },
});
const removal = WITHOUT_RULE[values.without];
if (values.without && !removal)
  throw new Error(`--without takes ${Object.keys(WITHOUT_RULE).join(', ')}`);

function removeRule({ onLoad }) {
  const source = readFileSync(removal.file, 'utf8');
  if (!source.includes(removal.code)) throw new Error(`The rule has moved from ${removal.file}`);
  const contents = source.replace(removal.code, removal.becomes);
  onLoad({ filter: /\.ts$/ }, ({ path }) =>
    path === resolve(removal.file) ? { contents, loader: 'ts' } : undefined,
  );
}

const entry = values.routines ? 'routineWeeks' : 'simulate';
const outfile = resolve(`dist/simulation/${entry}-without-${values.without ?? 'nothing'}.mjs`);
await build({
  entryPoints: [`test/simulation/${entry}.ts`],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  plugins: removal ? [{ name: 'remove-rule', setup: removeRule }] : [],
});

const { simulate } = await import(pathToFileURL(outfile));
try {
  await simulate({
    numRuns: Number(values.runs),
    steps: Number(values.steps),
    seed: Number(values.seed),
    path: values.replay ?? values.from,
    endOnFailure: !values.replay,
  });
  console.log(`All ${values.runs} scenarios held.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
