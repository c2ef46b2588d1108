import type { AppPage } from './AppPage';
import { API_URL } from './environment';

type Outcome = 'pass' | 'fail';

/** Each method decides the outcome of the pending calls and of all later ones. */
export interface ApiGate {
  failCalls(): void;
  passCalls(): void;
}

/** Keeps the API calls whose path and query match `pattern` pending, until the gate fails or passes them. */
export async function holdApiCalls({ page }: AppPage, pattern: RegExp): Promise<ApiGate> {
  let releaseCalls: (outcome: Outcome) => void;
  let outcome = new Promise<Outcome>((resolve) => (releaseCalls = resolve));
  const setOutcome = (value: Outcome) => {
    releaseCalls(value);
    outcome = Promise.resolve(value);
  };
  await page.route(
    (url) => url.origin === API_URL && pattern.test(url.pathname + url.search),
    async (route) => {
      if ((await outcome) === 'pass') return route.fallback();
      return route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'Test outage' } });
    },
  );
  return { failCalls: () => setOutcome('fail'), passCalls: () => setOutcome('pass') };
}
