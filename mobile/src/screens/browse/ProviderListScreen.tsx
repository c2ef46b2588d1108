export function ProviderListScreen() {
  return null;
}
