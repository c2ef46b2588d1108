export function ProviderProfileScreen() {
  return null;
}
