import type { AppPage } from './AppPage';

/** Starts on the Inbox tab. */
export function openOfferForm(app: AppPage, description: string): Promise<void> {
  return app
    .getByTestId('inbox-item')
    .filter({ hasText: description })
    .getByRole('button', { name: app.t('provider.inbox.sendOffer') })
    .click();
}

/** Fills the required fields: a fee of 50, an estimate of 100–200 and an arrival within 45 minutes. */
export async function fillOfferForm(app: AppPage): Promise<void> {
  await app.getField(app.t('provider.offerForm.inspectionFee')).fill('50');
  await app.getField(app.t('provider.offerForm.estMin')).fill('100');
  await app.getField(app.t('provider.offerForm.estMax')).fill('200');
  await app.selectOption(app.t('common.time.minutes', { count: 45 }));
}
