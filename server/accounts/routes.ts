import { deletionResponseSchema, meResponseSchema } from '@Core/wire';
import type { Api } from '../http/api';
import { PLATFORM_DATA, readPlatformData, type PlatformKind } from '../platform/platformData';
import type { Services } from '../services';
import { readDiary } from '../sync/diaries';
import { readSettings } from '../sync/findRecords';
import { findAccount, readableEmail } from './accounts';
import { requestDeletion } from './deletion';

const READ_ONLY_ROUTES: [string, PlatformKind][] = [
  ['/wheel/segments', 'segments'],
  ['/wheel/annual-snapshot', 'annual-snapshot'],
  ['/subscription', 'subscription'],
];

export function accountRoutes(api: Api, services: Services) {
  const { queries } = services.database;

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: meResponseSchema } } },
    async ({ userId }) => {
      const { syncEpoch, deletionRequestedAt } = await readDiary(queries, userId);
      const settings = await readSettings(queries, userId);
      const account = (await findAccount(queries, userId))!;
      const email = readableEmail(account.email);
      const serverNow = deletionRequestedAt ? services.now().toISOString() : undefined;
      return { ...account, email, ...settings, deletionRequestedAt, syncEpoch, serverNow };
    },
  );

  api.post(
    '/me/deletion-request',
    {
      schema: {
        summary: "Erase the user's data and sign out every phone",
        response: { 200: deletionResponseSchema },
      },
    },
    async ({ userId }) => ({ deletionRequestedAt: await requestDeletion(services, userId) }),
  );

  for (const [path, kind] of READ_ONLY_ROUTES) {
    const { name, schema } = PLATFORM_DATA[kind];
    api.get(
      path,
      { schema: { summary: `The user's ${name}`, response: { 200: schema } } },
      ({ userId }) => readPlatformData(queries, userId, kind),
    );
  }
}
