import { timingSafeEqual } from 'node:crypto';
import * as z from 'zod/mini';
import { emailSchema, findAccount, setUpAccount, userIdFor } from '../accounts/accounts';
import { deletionListSchema, listDeletionRequests } from '../accounts/deletion';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { bearerOf, requireCaller } from '../http/guards';
import { digest } from '../secrets';
import type { Services } from '../services';
import { goalsResponseSchema, readGoals } from './goals';
import { accountInput, timeInput } from './inputs';
import { PLATFORM_DATA, writePlatformData } from './platformData';

const ACCOUNT = '/platform/accounts/:email';
const params = z.object({ email: emailSchema });
const accountSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });

const sameKey = (a: string, b: string) =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/** What the coaching platform may do with its service key. No route here reads diary entries. */
export function platformRoutes(api: Api, { config: { platformKey }, database }: Services) {
  if (!platformKey) return;
  requireCaller(api, 'serviceKey', (request) => sameKey(bearerOf(request), platformKey));

  api.put(
    ACCOUNT,
    {
      schema: {
        summary: 'Set up an account, so that its address can sign in',
        params,
        body: z.nullish(accountInput),
        response: { 200: accountSchema },
      },
    },
    (request) =>
      database.write(async (queries) => {
        const id = await setUpAccount(queries, request.params.email, request.body?.displayName);
        return (await findAccount(queries, id))!;
      }, userIdFor(request.params.email)),
  );

  for (const [kind, { name, input, schema }] of Object.entries(PLATFORM_DATA)) {
    const summary = `Replace an account's ${name}, setting the account up if it is new`;
    api.put(
      `${ACCOUNT}/${kind}`,
      { schema: { summary, params, body: input, response: { 200: schema } } },
      (request) =>
        database.write(async (queries) => {
          const id = await setUpAccount(queries, request.params.email);
          await writePlatformData(queries, id, kind, request.body);
          return request.body;
        }, userIdFor(request.params.email)),
    );
  }

  api.get(
    `${ACCOUNT}/goals`,
    {
      schema: {
        summary: "An account's weekly cycles, with their goals, actions and tasks",
        params,
        response: { 200: goalsResponseSchema },
      },
    },
    (request) =>
      database.snapshot(async (queries) => {
        const account = await findAccount(queries, userIdFor(request.params.email));
        if (!account) throw new HttpError(404, 'not_found', 'No account has that address');
        return readGoals(queries, account.id);
      }),
  );

  api.get(
    '/platform/deletion-requests',
    {
      schema: {
        summary: 'The accounts that asked for deletion, oldest request first',
        querystring: z.object({ since: z.optional(timeInput) }),
        response: { 200: deletionListSchema },
      },
    },
    async ({ query }) => ({
      deletionRequests: await listDeletionRequests(database.queries, query.since),
    }),
  );
}
