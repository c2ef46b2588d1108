import { buildPhoneUrl, formatPhone } from './phone';

test('formatPhone shows the local form, isolated left to right', () => {
  expect(formatPhone('+970599123456')).toBe('\u20660599 123 456\u2069');
});

test('buildPhoneUrl has digits only, without direction marks', () => {
  expect(buildPhoneUrl('+970599123456')).toBe('tel:0599123456');
});
