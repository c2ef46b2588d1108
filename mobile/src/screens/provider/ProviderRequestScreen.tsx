export function ProviderRequestScreen(_props: { requestId: string }) {
  return null;
}
