/** Calls `processBatch` until the row count that it returns is below `batchSize`. */
export async function processAllBatches(
  batchSize: number,
  processBatch: () => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await processBatch();
  } while (rowCount === batchSize);
}
