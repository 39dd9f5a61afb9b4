export function createFakePush() {
  return { dependencies: {} };
}
