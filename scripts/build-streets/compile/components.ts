/** Groups `items` into the sets that `listNeighbours` connects, by breadth-first search. */
export function findComponents<T>(
  items: T[],
  listNeighbours: (item: T, visitedItems: ReadonlySet<T>) => T[],
): T[][] {
  const visitedItems = new Set<T>();
  const components: T[][] = [];
  for (const firstItem of items) {
    if (visitedItems.has(firstItem)) continue;
    visitedItems.add(firstItem);
    const component = [firstItem];
    for (const item of component) {
      for (const neighbour of listNeighbours(item, visitedItems)) {
        if (visitedItems.has(neighbour)) continue;
        visitedItems.add(neighbour);
        component.push(neighbour);
      }
    }
    components.push(component);
  }
  return components;
}
