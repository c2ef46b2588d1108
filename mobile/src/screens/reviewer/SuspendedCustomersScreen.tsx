export function SuspendedCustomersScreen() {
  return null;
}
