export function ReviewerProvidersScreen() {
  return null;
}
