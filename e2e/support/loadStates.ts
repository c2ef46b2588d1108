import type { Locator } from '@playwright/test';

import { holdApiCalls } from './apiGate';
import type { AppPage } from './AppPage';
import { expect, test as base } from './screenshots';

export interface DataScreen {
  name: string;
  /** The call that loads the screen. Omitted if the screen always opens on data that is already loaded. */
  apiPattern?: RegExp;
  /** Starts on any tab. */
  open(): Promise<unknown>;
  /** Visible once the screen has its data. */
  content: Locator;
}

interface LoadStateFixtures {
  /**
   * Saves state-<name>-loading, -error and -offline for each screen. The screens share one cache, so a screen
   * must precede any other that loads its data, or call `restartWithoutCache`.
   */
  captureLoadStates(app: AppPage, screens: DataScreen[]): Promise<void>;
}

export async function restartWithoutCache({ page }: AppPage): Promise<void> {
  // An init script, because the running app can write its cache again before the reload.
  await page.addInitScript(() => localStorage.removeItem('mizan.query-cache'));
  await page.reload();
}

async function returnToTabs(app: AppPage): Promise<void> {
  while (await app.getButton(app.t('common.back')).isVisible()) await app.goBack();
}

export const test = base.extend<LoadStateFixtures>({
  captureLoadStates: async ({ capture }, provide) => {
    async function captureLoadingAndError(app: AppPage, { name, open }: DataScreen, apiPattern: RegExp) {
      const gate = await holdApiCalls(app, apiPattern);
      await open();
      await expect(app.page.getByRole('progressbar', { name: app.t('common.loading') })).toBeVisible();
      await capture(app, `state-${name}-loading`);

      gate.failCalls();
      await expect(app.getText(app.t('errors.service_unavailable'))).toBeVisible();
      await capture(app, `state-${name}-error`);
      const genericTitle = app.getText(app.t('common.loadFailed'), { exact: true });
      await expect.soft(genericTitle, `Screen name=${name} passes no errorTitle`).toBeHidden();

      gate.passCalls();
      await app.pressButton(app.t('common.retry'));
    }

    async function captureOffline(app: AppPage, { name, content }: DataScreen) {
      await expect(content.first()).toBeVisible();
      await app.page.context().setOffline(true);
      await expect(app.page.getByRole('status').getByText(app.t('common.offline'))).toBeVisible();
      await capture(app, `state-${name}-offline`);
      await expect(content.first()).toBeVisible();
      await app.page.context().setOffline(false);
    }

    await provide(async (app, screens) => {
      base.slow();
      for (const screen of screens) {
        await base.step(screen.name, async () => {
          await (screen.apiPattern ? captureLoadingAndError(app, screen, screen.apiPattern) : screen.open());
          await captureOffline(app, screen);
          await returnToTabs(app);
        });
      }
    });
  },
});
