export function EditAccountScreen() {
  return null;
}
