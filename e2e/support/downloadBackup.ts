import { readFileSync } from 'node:fs';

import type { App } from './app';

/** Exports from the open Export sheet, and resolves to the shared file. */
export async function downloadBackup(app: App) {
  const download = app.page.waitForEvent('download');
  await app.press('Export and share');
  return readFileSync(await (await download).path());
}
