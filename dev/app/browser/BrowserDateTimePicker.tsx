export function BrowserDateTimePicker() {
  return null;
}
