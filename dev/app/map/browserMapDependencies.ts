export function createBrowserMapDependencies() {
  return {};
}
