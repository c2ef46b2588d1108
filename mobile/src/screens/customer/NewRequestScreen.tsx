export function NewRequestScreen() {
  return null;
}
