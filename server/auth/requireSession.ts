import type { Stamp } from '@Core/stamps';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { requireCaller } from '../http/guards';
import type { Services } from '../services';
import { readDiary, refuseIfErased } from '../sync/diaries';

/** These carry the last deletion that the phone knows of, and answer 409 if there is a later one. */
const SYNC_ROUTES = new Set<string | undefined>(['/sync/push', '/sync/pull']);

/** Keeps every route of this scope for sessions that still stand. */
export function requireSession(api: Api, { database, now }: Services) {
  requireCaller(api, 'accessToken', (request) =>
    request.isErased ? SYNC_ROUTES.has(request.routeOptions.url) : request.userId !== '',
  );
  api.addHook('preHandler', async ({ userId, isErased, body, query }) => {
    if (!isErased) return;
    const { deletionRequestedAt } = (body ?? query) as { deletionRequestedAt?: Stamp | null };
    refuseIfErased(await readDiary(database.queries, userId), deletionRequestedAt, now());
    throw new HttpError(401, 'unauthorized', 'A deletion has ended this session');
  });
}
