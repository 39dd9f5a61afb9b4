/** Entry indexes start at 1, so a zero-filled bucket is empty. */
const NO_ENTRY = 0;

export interface BucketQueue {
  clear(): void;
  /** `priority` must be a non-negative integer; memory grows with the highest one. */
  push(item: number, priority: number): void;
  /** Removes the item with the lowest priority, provided that it is below `priorityLimit`. */
  popBelow(priorityLimit: number): number | undefined;
}

/**
 * Dial's priority queue: one linked list of entries for each priority. Without a JIT compiler, a
 * binary heap's comparisons would take about a third of a walk's time.
 */
export function createBucketQueue(): BucketQueue {
  const items = [0];
  const nextEntries = [NO_ENTRY];
  let firstEntries = new Int32Array(0);
  let lastEntry = NO_ENTRY;
  let minPriority = Infinity;
  let maxPriority = 0;

  function clear(): void {
    firstEntries.fill(NO_ENTRY, minPriority, maxPriority + 1);
    lastEntry = NO_ENTRY;
    minPriority = Infinity;
    maxPriority = 0;
  }

  function push(item: number, priority: number): void {
    if (priority < minPriority) minPriority = priority;
    if (priority >= maxPriority) raiseMaxPriority(priority);
    const entry = ++lastEntry;
    items[entry] = item;
    nextEntries[entry] = firstEntries[priority]!;
    firstEntries[priority] = entry;
  }

  function raiseMaxPriority(priority: number): void {
    maxPriority = priority;
    if (priority < firstEntries.length) return;
    const grownEntries = new Int32Array(2 * (priority + 1));
    grownEntries.set(firstEntries);
    firstEntries = grownEntries;
  }

  function popBelow(priorityLimit: number): number | undefined {
    const endPriority = priorityLimit > maxPriority ? maxPriority + 1 : priorityLimit;
    for (let priority = minPriority; priority < endPriority; priority++) {
      const entry = firstEntries[priority]!;
      if (entry === NO_ENTRY) continue;
      minPriority = priority;
      firstEntries[priority] = nextEntries[entry]!;
      return items[entry];
    }
    return undefined;
  }

  return { clear, push, popBelow };
}
