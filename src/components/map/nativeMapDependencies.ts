export function createNativeMapDependencies(mapboxToken: string | undefined) {
  return { mapboxToken };
}
