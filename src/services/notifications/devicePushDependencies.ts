export function createDevicePushDependencies() {
  return {};
}
