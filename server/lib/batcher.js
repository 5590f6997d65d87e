/**
 * Gives `add(item)`, which resolves to that item's entry in the result of `run(items)`. One batch runs at a
 * time and the next gathers meanwhile, so an idle server adds no delay and a busy one does less work per item.
 */
export function createBatcher(run, largestBatch) {
  const waiting = [];
  let isRunning = false;

  async function drain() {
    while (waiting.length) {
      const batch = waiting.splice(0, largestBatch);
      await run(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index])),
        // The rest fail too, or they would pile up while each batch in turn waits for a silent database.
        (error) => [...batch, ...waiting.splice(0)].forEach(({ reject }) => reject(error)),
      );
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isRunning) setImmediate(drain);
      isRunning = true;
    });
}
