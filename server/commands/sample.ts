import { calendarDateOf, shiftDate } from '@Core/calendar';
import { STARTER_SEGMENTS } from '@Core/platformData';
import { emailSchema } from '../accounts/accounts';
import { readConfig } from '../config';
import { OperatorError } from '../operatorError';
import type { PlatformKind } from '../platform/platformData';

const SCORES = [7, 8, 5, 9, 6, 8, 7, 4];
const EARLIER_SCORES = [5, 7, 4, 8, 6, 7, 5, 5];

function sampleData(now: Date): Record<PlatformKind, unknown> {
  const today = calendarDateOf(now);
  return {
    segments: {
      segments: STARTER_SEGMENTS.map((segment, index) => ({
        ...segment,
        score: SCORES[index],
        scoredAt: today,
      })),
    },
    'annual-snapshot': {
      snapshot: {
        year: now.getFullYear(),
        summary:
          'Sample snapshot. Health and growth rose once the mornings had a routine. ' +
          'Fun slipped, so it gets the first free hour of each week.',
        segmentScores: Object.fromEntries(
          STARTER_SEGMENTS.map(({ id }, index) => [id, EARLIER_SCORES[index]]),
        ),
        updatedAt: now.toISOString(),
      },
    },
    subscription: { plan: 'Sample plan', status: 'active', renewsAt: shiftDate(today, 30) },
  };
}

/** Plays the coaching platform for one account of the server that is running on this machine. */
export async function sample(address: string) {
  const email = emailSchema.safeParse(address).data;
  if (!email) throw new OperatorError(`"${address}" is not an email address.`);
  const { deployed, host, port, platformKey } = readConfig(process.env);
  if (deployed) throw new OperatorError('Sample data is only for a local server.');

  const server = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const hint = 'Start the server first, with the same PORT and DATA_DIR as this command.';
  for (const [kind, data] of Object.entries(sampleData(new Date()))) {
    const response = await fetch(
      `${server}/platform/accounts/${encodeURIComponent(email)}/${kind}`,
      {
        method: 'PUT',
        headers: { authorization: `Bearer ${platformKey}`, 'content-type': 'application/json' },
        body: JSON.stringify(data),
      },
    ).catch((cause) => {
      throw new OperatorError(`Nothing answers at ${server}. ${hint}`, { cause });
    });
    if (!response.ok) throw new OperatorError(`${server} answered ${response.status}. ${hint}`);
  }
  console.log(`${email} now has sample scores, a snapshot and a plan.`);
}
