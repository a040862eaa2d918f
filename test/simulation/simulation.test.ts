import { execFile } from 'node:child_process';

const TIME_LIMIT_MS = 600_000;

// In a process of its own, where it runs faster than in Jest's sandbox and can be bundled altered.
const simulate = (...options: string[]) =>
  new Promise((done) =>
    execFile(
      process.execPath,
      ['scripts/simulate.mjs', '--runs', '300', ...options],
      (_, out, err) => done(out + err),
    ),
  );

test(
  'three phones agree, and lose no text, in 300 random scenarios',
  async () => expect(await simulate()).toContain('All 300 scenarios held'),
  TIME_LIMIT_MS,
);

test.each([
  ['2', 'An edit does not show on its own phone'],
  ['8', 'A phone and the server disagree'],
  ['10', 'Text vanished unseen'],
  ['12', 'A replaced text came back'],
  ['13', 'Text survived a deletion'],
  ['14', 'A change was undone'],
  ['15', 'A change was undone'],
  ['17', "has another entry's"],
  ['18', /Text vanished unseen|has another entry's/],
])(
  'without rule %s the simulation fails with "%s"',
  async (rule, failure) => expect(await simulate('--without', rule)).toMatch(failure),
  TIME_LIMIT_MS,
);

test(
  "a routine's edit never changes the past, in 100 random scenarios, but does without rule 16",
  async () => {
    expect(await simulate('--routines', '--runs', '100')).toContain('All 100 scenarios held');
    expect(await simulate('--routines', '--without', '16')).toContain('edit changed the past');
  },
  TIME_LIMIT_MS,
);
