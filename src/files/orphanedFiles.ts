import type { DataContext } from '../services/dataContext';

/**
 * Removes the cache, and each photo or report file that no row refers to. The files of a report are
 * named `<id>.<extension>`. Create files inside the transaction that refers to them: this function
 * shares its queue, so it cannot run between the two steps.
 */
export function removeOrphanedFiles({ database, files }: DataContext): Promise<void> {
  return database.read(async (reader) => {
    const photos = await reader.getAll<{ photoFile: string }>(
      `SELECT photoFile FROM cats WHERE photoFile IS NOT NULL
       UNION ALL SELECT photoFile FROM bcsEntries WHERE photoFile IS NOT NULL`,
    );
    const reports = await reader.getAll<{ id: string }>('SELECT id FROM reports');
    const photoFiles = new Set(photos.map((row) => row.photoFile));
    const reportIds = new Set(reports.map((row) => row.id));

    for (const fileName of files.list('photos')) {
      if (!photoFiles.has(fileName)) files.remove('photos', fileName);
    }
    for (const fileName of files.list('reports')) {
      if (!reportIds.has(fileName.replace(/\.\w+$/, ''))) files.remove('reports', fileName);
    }
    files.clearCache();
  });
}

/** Runs `task`, then removes the files that its commit left unreferenced. */
export async function runWithFileCleanup<Result>(
  context: DataContext,
  task: () => Promise<Result>,
): Promise<Result> {
  // A failure skips the cleanup, so that a picked photo is still in the cache for the retry.
  const result = await task();
  // The write is committed, so a cleanup failure must not report it as failed. The next start retries.
  await removeOrphanedFiles(context).catch(() => undefined);
  return result;
}
