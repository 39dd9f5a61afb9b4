import { createBucketQueue } from '../../../core/src/streets/routing/bucketQueue';

function buildQueue(priorities: number[]) {
  const queue = createBucketQueue();
  priorities.forEach((priority) => queue.push(priority, priority));
  return queue;
}

describe('bucket queue', () => {
  it('pops items in order of priority', () => {
    const priorities = [0, 70, 3, 9000, 3];
    const queue = buildQueue(priorities);
    expect(priorities.map(() => queue.popBelow(Infinity))).toEqual([0, 3, 3, 70, 9000]);
  });

  it('does not pop an item at the priority limit', () => {
    expect(buildQueue([5]).popBelow(5)).toBeUndefined();
  });

  it('forgets its items when cleared', () => {
    const queue = buildQueue([5]);
    queue.clear();
    [1, 9].forEach((priority) => queue.push(priority, priority));
    expect([queue.popBelow(Infinity), queue.popBelow(Infinity)]).toEqual([1, 9]);
  });
});
