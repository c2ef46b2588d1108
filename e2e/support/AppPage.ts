import type { Locator, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { ar } from '../../mobile/src/i18n/ar';
import { en } from '../../mobile/src/i18n/en';

export type Language = 'ar' | 'en';

export function createTranslator(language: Language): TFunction {
  const resources = { ar: { translation: ar }, en: { translation: en } };
  const i18n = createInstance({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n.t;
}

/** One phone. Screens below the current one stay mounted, so each locator matches visible elements only. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getText(text: string | RegExp, { exact = false } = {}): Locator {
    return this.page.getByText(text, { exact }).filter({ visible: true });
  }

  getButton(name: string | RegExp, { exact = true } = {}): Locator {
    return this.page.getByRole('button', { name, exact });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  get sheet(): Locator {
    return this.page.getByRole('dialog');
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  pressSheetButton(name: string): Promise<void> {
    return this.sheet.getByRole('button', { name }).click();
  }

  /** Presses the card or row that contains `text`. */
  pressCard(text: string): Promise<void> {
    return this.page.getByRole('button').filter({ hasText: text }).first().click();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole('radio', { name }).click();
  }

  async selectMenuItem(name: string): Promise<void> {
    await this.getButton(this.t('common.moreOptions')).first().click();
    await this.pressSheetButton(name);
  }

  openTab(routeName: string): Promise<void> {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${routeName}`) }).click();
  }

  goBack(): Promise<void> {
    return this.pressButton(this.t('common.back'));
  }

  /** Opens one of a customer's requests from My requests. */
  async openRequest(description: string, statusGroup = 'active'): Promise<void> {
    await this.openTab('MyRequests');
    await this.selectOption(this.t(`requests.list.${statusGroup}`));
    await this.pressCard(description);
  }

  /** Opens one of a provider's active jobs from Jobs. */
  async openJob(description: string): Promise<void> {
    await this.openTab('Jobs');
    await this.pressCard(description);
  }

  /** Starts on Sign-in, and completes onboarding as a new customer. */
  async signUp(displayName: string, phone: string): Promise<void> {
    await this.pressButton(this.t('auth.signIn.google'));
    await this.pressCard('New account');
    await this.getField(this.t('auth.onboarding.name')).fill(displayName);
    await this.getField(this.t('auth.onboarding.phone')).fill(phone);
    await this.pressButton(this.t('auth.onboarding.submit'));
  }
}
