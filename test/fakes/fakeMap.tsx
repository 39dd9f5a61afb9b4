export function createFakeMap() {
  return { dependencies: {} };
}
