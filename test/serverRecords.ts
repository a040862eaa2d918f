import { randomUUID } from 'node:crypto';
import { ENTITIES, type Entity } from '@Core/entities';
import { SYNC_LIMITS } from '@Core/limits';
import { sessionFrom } from '@Services/account/Device';
import type { StandIn } from './standIn';

/** An entity's name and its fields. The id, owner, stamp and `deleted` may be left out. */
export type Seed = { entity: Entity } & Record<string, unknown>;

/** Signs in as another phone would, and returns the session with what `/me` says. */
export async function freshSession(server: StandIn, email: string) {
  const session = await server.quickSignIn(email);
  const { body: me } = await server.call(session.accessToken, 'GET', '/me');
  return { ...session, me };
}

/** Pushes records through the API, and returns them in full. */
export async function seedRecords(server: StandIn, email: string, seeds: Seed[]) {
  const { accessToken, userId, me } = await freshSession(server, email);
  const items = seeds.map(({ entity, ...fields }) => {
    const { schema, naturalId } = ENTITIES[entity];
    const defaults = { id: randomUUID(), updatedAt: '2020-01-01T00:00:00Z', deleted: false };
    const record = schema.parse({ ...defaults, userId, ...fields });
    const payload = { ...fields, ...record, id: naturalId?.(userId, record as never) ?? record.id };
    const op = payload.deleted ? 'delete' : 'upsert';
    return { id: randomUUID(), entity, recordId: payload.id, op, payload };
  });

  for (let start = 0; start < items.length; start += SYNC_LIMITS.pushItems) {
    const { body } = await server.call(accessToken, 'POST', '/sync/push', {
      deletionRequestedAt: me.deletionRequestedAt,
      items: items.slice(start, start + SYNC_LIMITS.pushItems),
    });
    const rejected = body.results.find(({ status }: { status: string }) => status === 'rejected');
    if (rejected) throw new Error(`A seed was rejected: ${rejected.reason}`);
  }
  return items.map(({ payload }) => payload);
}

/** Pulls the account's records of one entity, or of all. Tombstones are included. */
export async function pullRecords(server: StandIn, email: string, entity?: Entity) {
  const { accessToken, me } = await freshSession(server, email);
  const query = new URLSearchParams();
  if (me.deletionRequestedAt) query.set('deletionRequestedAt', me.deletionRequestedAt);
  const changes = [];
  for (let remaining = 1; remaining > 0;) {
    const { body } = await server.call(accessToken, 'GET', `/sync/pull?${query}`);
    changes.push(...body.changes);
    query.set('since', body.since);
    remaining = body.remaining;
  }
  return changes
    .filter((change) => !entity || change.entity === entity)
    .map(({ record }) => record);
}

/** The session as the app's keychain holds it just after signing in. */
export async function signedInSession(server: StandIn, email: string, now = new Date()) {
  const { accessToken, refreshToken, me } = await freshSession(server, email);
  // A test's clock may be anywhere, so expiry is left to the server's 401.
  return sessionFrom(me, { accessToken, refreshToken, expiresAt: Number.MAX_SAFE_INTEGER }, now);
}
