export function ProviderSearchScreen() {
  return null;
}
