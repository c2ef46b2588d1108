export function ReviewerReportScreen() {
  return null;
}
