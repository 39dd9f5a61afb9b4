import { summarizeRoute, type Route } from '@bora/core';

/** Identifies a result across polls, in which its train and even its stations may change. */
export function getRouteKey(route: Route): string {
  return summarizeRoute(route)
    .rides.map(({ lineId }) => lineId)
    .join();
}

/** Orders `rankedKeys` like `previousKeys`. A new key replaces one that has gone, else goes last. */
export function mergeRouteOrder(previousKeys: string[], rankedKeys: string[]): string[] {
  const newKeys = rankedKeys.filter((key) => !previousKeys.includes(key));
  const keptKeys = previousKeys.flatMap((key) =>
    rankedKeys.includes(key) ? key : (newKeys.shift() ?? []),
  );
  return [...keptKeys, ...newKeys];
}
