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

// Each starts at the first of those 300 that shows the fault. It goes on if the scenarios change.
test.each([
  ['2', '4', 'An edit does not show on its own phone'],
  ['8', '9', 'A phone and the server disagree'],
  ['10', '0', 'Text vanished unseen'],
  ['12', '183', 'A replaced text came back'],
  ['13', '0', 'Text survived a deletion'],
  ['14', '12', 'A change was undone'],
  ['15', '65', 'A change was undone'],
  ['17', '7', "has another entry's"],
  ['18', '4', /Text vanished unseen|has another entry's/],
])(
  'without rule %s the simulation, from scenario %s, fails with "%s"',
  async (rule, from, failure) =>
    expect(await simulate('--without', rule, '--from', from)).toMatch(failure),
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
