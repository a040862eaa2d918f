import type * as z from 'zod/mini';
import { NO_SUBSCRIPTION, STARTER_SEGMENTS, subscriptionSchema } from '@Core/platformData';
import { segmentsResponseSchema, snapshotResponseSchema } from '@Core/wire';
import type { Queries } from '../database/database';
import { segmentsInput, snapshotInput, subscriptionInput } from './inputs';

/** What the platform sets, as `input`, and the app reads, as `schema`. */
export const PLATFORM_DATA = {
  segments: {
    name: 'Wheel of Life segments',
    input: segmentsInput,
    schema: segmentsResponseSchema,
    unset: { segments: STARTER_SEGMENTS },
  },
  'annual-snapshot': {
    name: 'annual snapshot',
    input: snapshotInput,
    schema: snapshotResponseSchema,
    unset: { snapshot: null },
  },
  subscription: {
    name: 'subscription',
    input: subscriptionInput,
    schema: subscriptionSchema,
    unset: NO_SUBSCRIPTION,
  },
};

export type PlatformKind = keyof typeof PLATFORM_DATA;
type PlatformValue = z.infer<(typeof PLATFORM_DATA)[PlatformKind]['schema']>;

export async function readPlatformData(queries: Queries, userId: string, kind: PlatformKind) {
  const row = await queries
    .selectFrom('platformData')
    .select('body')
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .executeTakeFirst();
  return row ? (JSON.parse(row.body) as PlatformValue) : PLATFORM_DATA[kind].unset;
}

export async function writePlatformData(
  queries: Queries,
  userId: string,
  kind: string,
  value: unknown,
) {
  const content = { body: JSON.stringify(value), updatedAt: Date.now() };
  await queries
    .insertInto('platformData')
    .values({ userId, kind, ...content })
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(content))
    .execute();
}
