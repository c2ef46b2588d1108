export function ProviderApplicationScreen() {
  return null;
}
