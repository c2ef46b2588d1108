import { ADDRESS, createCustomer, createRequest, makeUnique } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addPhotos, fillRequestForm, openNewRequest, setPreferredTime } from '../support/requestForm';

const POSITION = { latitude: 32.2238, longitude: 35.2331 };

test('a request with a photo, a pin and a preferred time reaches the server intact', async ({ openApp }) => {
  const customer = await createCustomer();
  const description = makeUnique('The kitchen tap drips all night');
  const app = await openApp(customer);
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation(POSITION);
  await openNewRequest(app);

  await fillRequestForm(app, description);
  await addPhotos(app, 1);
  await app.pressCard(app.t('compose.pin.title'));
  await app.pressSheetButton(app.t('compose.pin.useMyLocation'));
  await app.pressSheetButton(app.t('compose.pin.save'));
  const preferredAt = await setPreferredTime(app);
  await app.pressButton(app.t('compose.submit'));

  await expect.poll(async () => (await customer.get('/requests')).items).toHaveLength(1);
  const [{ id }] = (await customer.get('/requests')).items;
  const request = await customer.get(`/requests/${id}`);
  expect(request).toMatchObject({
    field: 'plumbing',
    description,
    addressText: ADDRESS,
    lat: POSITION.latitude,
    lng: POSITION.longitude,
    photos: [expect.any(String)],
  });
  expect(new Date(request.preferredAt)).toEqual(preferredAt);
  const headers = { Authorization: `Bearer ${customer.token}` };
  const photo = await fetch(`${API_URL}${request.photos[0]}`, { headers });
  expect(photo.headers.get('Content-Type')).toBe('image/jpeg');
});

test('the draft survives a reload', async ({ openApp }) => {
  const description = 'The kitchen tap drips all night';
  const app = await openApp(await createCustomer());
  await openNewRequest(app);
  await fillRequestForm(app, description);
  await addPhotos(app, 1);

  await app.page.reload();
  await openNewRequest(app);

  await expect(app.getField(app.t('compose.description'))).toHaveValue(description);
  await expect(app.getField(app.t('compose.address'))).toHaveValue(ADDRESS);
  await expect(app.page.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
  await expect(app.getButton('Photo 1 of 1')).toBeVisible();
});

test('a guest goes from the assistant through sign-in to a filled form', async ({ openApp }) => {
  const app = await openApp();
  const { t } = app;
  await app.pressButton(t('browse.home.askAssistant'));
  await app.getField(t('assistant.inputLabel')).fill('water leaking under the sink');
  await app.pressButton(t('assistant.send'));

  await app.pressButton(t('assistant.useThis'));
  await app.signUp('Layla Khalil', '0599123456');

  await expect(app.getField(t('compose.description'))).toHaveValue('water leaking under the sink.');
  await expect(app.page.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
});

test('the assistant returns to the open form, which keeps its address', async ({ openApp }) => {
  const app = await openApp(await createCustomer());
  const { t } = app;
  await openNewRequest(app);
  await fillRequestForm(app, 'the breaker keeps tripping');

  await app.pressButton(t('compose.askAssistant'));
  await app.pressButton(t('assistant.send'));
  await app.pressButton(t('assistant.useThis'));

  await expect(app.page.getByRole('radio', { name: 'Electricity' })).toBeChecked();
  await expect(app.getField(t('compose.address'))).toHaveValue(ADDRESS);
});

test('in Arabic, a swipe to the right shows the next photo of a request', async ({ openApp }) => {
  const customer = await createCustomer();
  const photos = [await customer.uploadPhoto('request'), await customer.uploadPhoto('request')];
  const { description } = await createRequest(customer, { photos });
  const app = await openApp(customer, { language: 'ar' });
  const describePhoto = (number: number) => app.t('photos.position', { number, total: 2 });
  await app.openRequest(description);
  await app.pressButton(describePhoto(1));
  await expect(app.sheet.getByAltText(describePhoto(1))).toBeInViewport();

  await app.page.mouse.move(60, 400);
  await app.page.mouse.down();
  await app.page.mouse.move(330, 400, { steps: 10 });
  await app.page.mouse.up();

  await expect(app.sheet.getByAltText(describePhoto(2))).toBeInViewport({ ratio: 0.9 });
});
