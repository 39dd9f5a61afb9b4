export function createBrowserPushDependencies() {
  return {};
}
