/** Reads and replaces the app's database in the browser's private files, while the app is closed. */
import type { Page } from '@playwright/test';

import type { Site } from './site';

/** expo-sqlite keeps each file under a random name, with its real one in a header of this size. */
const HEADER_BYTES = 4096;

async function onPoolFiles(page: Page, site: Site, replace: boolean) {
  await page.goto(`${site.origin}/blank`);
  return page.evaluate(
    async ([headerBytes, replacing]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const files: { isDatabase: boolean; base64: string }[] = [];
      for await (const handle of folder.values()) {
        const file = await handle.getFile();
        const isDatabase = /interval\.db\0/.test(await file.slice(0, 512).text());
        if (!replacing) {
          const bytes = new Uint8Array(await file.slice(headerBytes).arrayBuffer());
          files.push({ isDatabase, base64: bytes.toBase64() });
        } else if (isDatabase) {
          const contents = new Blob([
            await file.slice(0, headerBytes).arrayBuffer(),
            await (await fetch('/database')).blob(),
          ]);
          // The app's worker lets go of the file a moment after its page has gone.
          let writer;
          for (let tries = 0; !writer && tries < 100; tries += 1) {
            writer = await handle
              .createWritable()
              .catch(() => new Promise((resolve) => setTimeout(resolve, 50)));
          }
          await writer.write(contents);
          await writer.close();
        }
      }
      return files;
    },
    [HEADER_BYTES, replace] as const,
  );
}

export async function replaceDatabase(page: Page, site: Site, database: Buffer) {
  site.database = database;
  await onPoolFiles(page, site, true);
}

export async function readDatabaseFiles(page: Page, site: Site) {
  const files = await onPoolFiles(page, site, false);
  return files.map(({ isDatabase, base64 }) => ({ isDatabase, bytes: Buffer.from(base64, 'base64') }));
}
