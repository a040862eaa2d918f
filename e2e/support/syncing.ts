import { expect, type Page } from '@playwright/test';

/** Spoils the items with these texts on their way, so that the real server rejects them. */
export function rejectPushes(page: Page, texts: string[]) {
  return page.route('**/sync/push', (route) => {
    const body = route.request().postDataJSON();
    for (const { payload } of body.items) if (texts.includes(payload.text)) payload.hour = 99;
    return route.continue({ postData: body });
  });
}

/** Changes the bytes of the databases that the app keeps, from a page where it is not running. */
export async function alterDatabases(page: Page, offset: number, bytes: number[]) {
  await page.goto(new URL('/health', page.url()).href);
  await expect(() =>
    page.evaluate(
      async ([offset, bytes]) => {
        const folder = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('expo-sqlite');
        for await (const handle of folder.values()) {
          // Each file of the pool starts with the name of the one that it stands for.
          const name = await (await handle.getFile()).slice(0, 512).text();
          const file = await handle.createWritable({ keepExistingData: true });
          if (name.includes('.db-wal')) await file.truncate(4096);
          if (name.includes('.db\0')) {
            await file.write({
              type: 'write',
              position: 4096 + offset,
              data: new Uint8Array(bytes),
            });
          }
          await file.close();
        }
      },
      [offset, bytes],
    ),
  ).toPass();
}

/** Every byte that the origin keeps in files and in localStorage, less the test's own clock. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    const read = async (handle) => {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), read)).join('');
    };
    const values = Object.entries(localStorage).filter(([name]) => !name.startsWith('test.'));
    return { files: await read(await navigator.storage.getDirectory()), values };
  });
}
