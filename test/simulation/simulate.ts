import fc from 'fast-check';
import { startStandIn } from '../standIn';
import { checkOutcome } from './checkOutcome';
import { ENTRY_STEPS } from './entrySteps';
import { MISHAP_STEPS, SKEWS } from './mishapSteps';
import { PLANNING_STEPS } from './planningSteps';
import { EMAIL, newClock, World } from './World';

const STEPS = { ...ENTRY_STEPS, ...PLANNING_STEPS, ...MISHAP_STEPS };

/** How much more often than the others these are drawn. */
const WEIGHTS = {
  save: 5,
  replace: 2,
  saveBlock: 3,
  recolourBlock: 2,
  keepVersion: 2,
  saveInColour: 3,
  saveSameWords: 2,
  recolour: 4,
  changePlan: 4,
  changeSetting: 2,
  clear: 3,
  move: 5,
  undo: 4,
  openEditor: 3,
  saveAsShown: 2,
  openToday: 4,
  saveRoutine: 2,
  planTask: 2,
  placeTask: 2,
  savePulse: 2,
  syncCalmly: 5,
  syncPartly: 12,
  loseAnswer: 2,
  answerWrongly: 4,
  wait: 2,
  lightFuse: 2,
};

const stepName = fc.constantFrom(
  ...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
);

const scenarioOf = (maxLength: number) =>
  fc.record({
    deletes: fc.constantFrom(false, false, false, true),
    releases: fc.constantFrom(
      [],
      [],
      [],
      ['0.1.0'],
      ['0.2.0', '0.2.0'],
      ['0.1.0', '0.2.0'],
      ['0.1.0', '0.1.0'],
    ),
    skews: fc.array(fc.constantFrom(...SKEWS), { minLength: 3, maxLength: 3 }),
    /** Each is a step's name, the phone that takes it, and a number that decides its choices. */
    steps: fc.array(fc.tuple(stepName, fc.nat(2), fc.nat(41)), { maxLength, size: 'max' }),
  });

/** Plays random scenarios against the real server, and throws at the first that breaks a promise. */
export async function simulate({ steps: mostSteps, ...options }) {
  let clock = newClock();
  const server = await startStandIn({ now: () => clock.now() });

  async function play({ deletes, releases, skews, steps }) {
    await server.reset();
    clock = newClock();
    const world = new World(server, clock, deletes);
    try {
      for (const [index, { phone, line }] of world.users.entries()) {
        line.release = releases[index];
        phone.skew = skews[index];
        await phone.signIn(EMAIL);
      }
      for (const [name, user, pick] of steps) {
        await world.attempt(() => STEPS[name](world, world.users[user], pick));
      }
      await checkOutcome(world);
    } finally {
      for (const { phone } of world.users) phone.process.kill();
    }
  }

  try {
    await fc.assert(fc.asyncProperty(scenarioOf(mostSteps), play), {
      ...options,
      includeErrorInReport: true,
      unbiased: true,
    });
  } finally {
    await server.close();
  }
}
