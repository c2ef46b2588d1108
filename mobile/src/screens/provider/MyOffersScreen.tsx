export function MyOffersScreen() {
  return null;
}
