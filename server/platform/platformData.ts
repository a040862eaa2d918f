import * as z from 'zod/mini';
import { NO_SUBSCRIPTION, STARTER_SEGMENTS, subscriptionSchema } from '@Core/platformData';
import { segmentsResponseSchema, snapshotResponseSchema } from '@Core/wire';
import type { Queries } from '../database/database';

const distinctSegmentsSchema = segmentsResponseSchema.check(
  z.refine(({ segments }) => new Set(segments.map(({ id }) => id)).size === segments.length, {
    path: ['segments'],
    error: 'Two segments have the same id',
  }),
);

/** What the platform sets and the app reads, in the same shape. */
export const PLATFORM_DATA = {
  segments: {
    name: 'Wheel of Life segments',
    schema: distinctSegmentsSchema,
    unset: { segments: STARTER_SEGMENTS },
  },
  'annual-snapshot': {
    name: 'annual snapshot',
    schema: snapshotResponseSchema,
    unset: { snapshot: null },
  },
  subscription: { name: 'subscription', schema: subscriptionSchema, unset: NO_SUBSCRIPTION },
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
  const body = JSON.stringify(value);
  await queries
    .insertInto('platformData')
    .values({ userId, kind, body })
    .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet({ body }))
    .execute();
}
