export function OfferFormScreen() {
  return null;
}
