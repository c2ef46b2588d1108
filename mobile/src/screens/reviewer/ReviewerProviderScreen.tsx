export function ReviewerProviderScreen() {
  return null;
}
