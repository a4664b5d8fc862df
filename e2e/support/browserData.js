// What the browser downloads and stores.
import {readFile} from 'node:fs/promises';

/** Returns `{name, buffer}` of the file that `startDownload` downloads. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

/** Returns the cookies, local storage and IndexedDB of `context` as JSON. */
export const readBrowserStorage = async context =>
  JSON.stringify(await context.storageState({indexedDB: true}));
