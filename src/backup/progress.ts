/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The amount of work, in records, between two progress reports. */
const BATCH_SIZE = 2000;
/** A photo costs about as much as this many records. */
export const PHOTO_WORK = 500;

export type Progress = ReturnType<typeof createProgress>;

export function createProgress(totalWork: number, onProgress: ProgressListener = () => undefined) {
  let completedWork = 0;
  let reportedWork = 0;

  async function addWork(work: number): Promise<void> {
    completedWork += work;
    if (completedWork - reportedWork < BATCH_SIZE) return;
    reportedWork = completedWork;
    onProgress(Math.min(1, completedWork / totalWork));
    // Yields to the event loop, so that the progress is painted.
    await new Promise((resolve) => setTimeout(resolve));
  }

  async function processBatches<Item>(
    items: readonly Item[],
    processBatch: (batch: Item[], startIndex: number) => unknown,
  ): Promise<void> {
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      await processBatch(batch, startIndex);
      await addWork(batch.length);
    }
  }

  return { addWork, processBatches };
}
