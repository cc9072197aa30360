const SLICE_DURATION_MS = 8;

/** Calls `visit` for each item, and pauses between time slices so that touches and frames go on. */
export async function runInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => unknown,
): Promise<void> {
  let sliceStartTime = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  }
}

export function computeOnce<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** Runs tasks one at a time, in order. A failed task does not stop the later ones. */
export class TaskQueue {
  private latestTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.latestTask.then(task);
    this.latestTask = result.catch(() => undefined);
    return result;
  }
}
