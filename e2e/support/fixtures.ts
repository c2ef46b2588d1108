import { test as base, type BrowserContext, expect } from '@playwright/test';

import { AREA, type TestUser } from './api';
import { AppPage, createTranslator, type Language } from './AppPage';
import { APP_URL } from './environment';

export interface AppOptions {
  language: Language;
  /** Screenshots then fill each text to its limit. */
  usesLongestText: boolean;
}

interface LaunchOptions {
  language?: Language;
  /** Starts with empty storage, as after an installation. */
  isFreshInstall?: boolean;
}

interface AppFixtures {
  /** Launches the app on a phone of its own, signed in as `user` or as a guest. */
  openApp(user?: TestUser, options?: LaunchOptions): Promise<AppPage>;
}

function buildStorage(language: Language, account?: TestUser): { name: string; value: string }[] {
  const serializeStore = (state: object) => JSON.stringify({ state, version: 1 });
  const location = { cityId: account?.user.cityId ?? 'nablus', areaId: account?.user.areaId ?? AREA };
  const entries = {
    'mizan-dev.direction': language === 'ar' ? 'rtl' : 'ltr',
    'mizan.preferences': serializeStore({ language, theme: 'system', location }),
    ...(account && {
      'mizan-dev.session-token': account.token,
      'mizan.session': serializeStore({ user: account.user }),
    }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  usesLongestText: [false, { option: true }],

  openApp: async ({ browser, language: defaultLanguage }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { language = defaultLanguage, isFreshInstall } = {}) => {
      const localStorage = isFreshInstall ? [] : buildStorage(language, user);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
      });
      contexts.push(context);
      // Against the development server, an edited file must not refresh the app during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.goto('/', { timeout: 90_000 });
      return new AppPage(page, createTranslator(isFreshInstall ? 'ar' : language));
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
