/** Calls `processItem` for each of `items`, in order, with at most `concurrency` calls pending. */
export async function processConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  function* generateItems() {
    yield* items;
  }
  // A worker that throws closes the generator, so no other worker starts a further item.
  const sharedIterator = generateItems();
  const workers = Array.from({ length: concurrency }, async () => {
    for (const item of sharedIterator) await processItem(item);
  });
  await Promise.all(workers);
}
