/**
 * Reports the completed `fraction`, from 0 to 1, of a long operation. The operation awaits it
 * between batches: it lets the screen update, and rejects with AppError `cancelled` to cancel.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_ROW_COUNT = 1000;

/** The ReportProgress of an operation that nothing displays or cancels. */
export async function ignoreProgress(): Promise<void> {}

/** Calls `processBatch` with up to 1,000 of `rows` at a time, and reports progress after each. */
export async function processInBatches<Row>(
  rows: readonly Row[],
  reportProgress: ReportProgress,
  processBatch: (batch: Row[]) => unknown,
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await processBatch(batch);
    await reportProgress((startIndex + batch.length) / rows.length);
  }
}

/** Returns the reporter of the step that covers `startFraction` to `endFraction` of an operation. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return fraction => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
