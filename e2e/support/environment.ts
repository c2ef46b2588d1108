import { execFileSync } from 'node:child_process';

/** With E2E_USE_DEV_SERVERS=1 the tests use a running `npm run dev` and start nothing. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

export const API_PORT = USES_DEV_SERVERS ? 8000 : 8100;
export const APP_PORT = USES_DEV_SERVERS ? 8081 : 8181;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/mizan');
  url.pathname = '/mizan_e2e';
  return url.href;
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}
