export function DeviceDateTimePicker() {
  return null;
}
