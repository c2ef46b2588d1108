export function ProviderProfileEditScreen() {
  return null;
}
