import { readFileSync } from 'node:fs';

import type { App } from './app';

/** The app icon stands in for a photograph. */
const SAMPLE_PHOTO_PATH = 'assets/images/icon.png';

/** Gives every score a photo. The file of the score of `missingFileDate` is not written. */
export function attachBcsPhotos(app: App, missingFileDate?: string) {
  const base64 = readFileSync(SAMPLE_PHOTO_PATH, 'base64');
  return app.page.evaluate(
    ({ content, skippedDate }) => {
      const { database, files } = tabbyweight.services;
      return database.write(async (transaction) => {
        for (const { id, date } of await transaction.getAll<{ id: string; date: string }>(
          'SELECT id, date FROM bcsEntries',
        )) {
          if (date !== skippedDate) await files.write('photos', `${id}.jpg`, content, 'base64');
          await transaction.updateRow('bcsEntries', id, { photoFile: `${id}.jpg` });
        }
      });
    },
    { content: base64, skippedDate: missingFileDate },
  );
}
