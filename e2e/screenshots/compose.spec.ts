import { ADDRESS, createCustomer, createJob } from '../support/api';
import type { AppPage } from '../support/AppPage';
import {
  addPhotos,
  fillRequestForm,
  openNewRequest,
  pickPhotos,
  setPreferredTime,
} from '../support/requestForm';
import { expect, test } from '../support/screenshots';

const TEXTS = {
  ar: { leak: 'في مي بتنقط تحت المجلى', hazard: 'في ريحة غاز بالمطبخ من الصبح', unusable: 'مرحبا كيفكم' },
  en: {
    leak: 'Water is leaking under the sink',
    hazard: 'I smell gas in the kitchen',
    unusable: 'How are you',
  },
};

async function askAssistant(app: AppPage, text: string): Promise<void> {
  await app.getField(app.t('assistant.inputLabel')).fill(text);
  await app.pressButton(app.t('assistant.send'));
  await expect(app.getText(app.t('assistant.pending'))).toBeHidden();
}

test('new request', async ({ openApp, capture, fitText, language }) => {
  const app = await openApp(await createCustomer());
  const { t } = app;
  await openNewRequest(app);
  await capture(app, 'compose-form-empty');
  await app.pressButton(t('compose.submit'));
  await capture(app, 'compose-form-errors');
  await fillRequestForm(app, fitText(TEXTS[language].leak, 1000), fitText(ADDRESS, 300));
  await app.pressButton(t('photos.add'));
  await capture(app, 'compose-photo-source');
  await app.pressSheetButton(t('common.close'));
  await addPhotos(app, 2);
  await capture(app, 'compose-form-filled');
  await app.pressButton(t('photos.position', { number: 1, total: 2 }));
  await capture(app, 'compose-photo-viewer');
  await app.pressButton(t('common.close'));

  await app.pressCard(t('compose.pin.title'));
  await app.pressSheetButton(t('compose.pin.useMyLocation'));
  await expect(app.getText(t('compose.pin.denied'))).toBeVisible();
  await app.sheet.getByRole('img', { name: t('compose.pin.map') }).click();
  await capture(app, 'compose-pin');
  await app.pressSheetButton(t('compose.pin.save'));
  await app.pressCard(t('compose.time.title'));
  await capture(app, 'compose-time');
  await app.pressSheetButton(t('common.close'));
  await setPreferredTime(app);
  await app.page.route('**/media', (route) => route.abort());
  await pickPhotos(app, 1);
  await expect(app.getText(t('photos.uploadFailed'))).toBeVisible();
  await app.getText(t('compose.time.title')).scrollIntoViewIfNeeded();
  await capture(app, 'compose-form-upload-failed');
  await app.pressCard(t('compose.area'));
  await capture(app, 'compose-area');

  await app.page.reload();
  await openNewRequest(app);
  await app.getField(t('compose.description')).fill(TEXTS[language].hazard);
  await expect(app.getText(t('assistant.safety.title'))).toBeVisible();
  await capture(app, 'compose-form-draft-hazard');
});

test('direct request', async ({ openApp, capture }) => {
  const { customer, description } = await createJob('closed');
  const app = await openApp(customer);
  await openNewRequest(app);
  await fillRequestForm(app, description, 'شارع الجامعة');
  await app.goBack();
  await app.openRequest(description, 'history');
  await app.selectMenuItem(app.t('requests.job.rehire'));
  await expect(app.getButton(app.t('compose.direct.sendToEveryone'))).toBeVisible();
  await capture(app, 'compose-form-direct');
});

test('assistant', async ({ openApp, capture, fitText, language }) => {
  const app = await openApp();
  const { t } = app;
  const texts = TEXTS[language];
  await app.pressButton(t('browse.home.askAssistant'));
  await capture(app, 'compose-assistant-start');
  await askAssistant(app, fitText(texts.leak, 1000));
  await app.getByTestId('suggestion').getByRole('radio').first().click();
  await capture(app, 'compose-assistant-suggestion');
  for (const name of ['hazard', 'unusable'] as const) {
    await app.pressButton(t('assistant.startOver'));
    await askAssistant(app, texts[name]);
    await capture(app, `compose-assistant-${name}`);
  }
  await app.pressButton(t('assistant.startOver'));
  await app.page.context().setOffline(true);
  await askAssistant(app, texts.leak);
  await capture(app, 'compose-assistant-unavailable');
});
