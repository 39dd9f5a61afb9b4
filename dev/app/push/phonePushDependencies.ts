export function createPhonePushDependencies() {
  return {};
}
