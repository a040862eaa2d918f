import { STARTER_SEGMENTS } from '@Core/platformData';
import type { StandIn } from '../../test/standIn';
import { EMAIL, expect } from './fixtures';

const SCORES = [7, 8, 5, 9, 6, 10, 0, 4];

export const SCORED_SEGMENTS = STARTER_SEGMENTS.map((segment, index) => ({
  ...segment,
  score: SCORES[index],
  scoredAt: '2027-01-02',
}));

export const SNAPSHOT = {
  year: 2026,
  summary: 'A steadier year, with more time outdoors.',
  segmentScores: { health: 5, career: 7, retired: 3 },
  updatedAt: '2026-12-31T09:00:00Z',
};

export const ACTIVE_PLAN = { plan: 'Coaching Plus', status: 'active', renewsAt: '2027-02-01' };

/** Sets the parts given, by the route that the coaching platform uses. */
export async function publish(server: StandIn, { segments, snapshot, subscription }) {
  const bodies = {
    segments: segments && { segments },
    'annual-snapshot': snapshot && { snapshot },
    subscription,
  };
  for (const [kind, body] of Object.entries(bodies).filter(([, given]) => given)) {
    const { status } = await server.platform('PUT', `/platform/accounts/${EMAIL}/${kind}`, body);
    expect(status).toBe(200);
  }
}
