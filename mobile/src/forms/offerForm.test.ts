import { removeDirectionMarks } from '../format/text';
import { buildOfferValues, offerSchema, type OfferValues } from './offerForm';

const TERMS = { inspectionFee: 50, estMin: 100, estMax: 200, arrivalMinutes: 45, note: '' };

function parseOffer(overrides: Partial<OfferValues>) {
  return offerSchema.safeParse({ ...buildOfferValues(TERMS), ...overrides });
}

function getMessages(overrides: Partial<OfferValues>) {
  return parseOffer(overrides).error?.issues.map(({ message }) => removeDirectionMarks(message));
}

test.each([
  ['90', 'minutes', 90],
  ['٩٠', 'minutes', 90],
  [' ۱۵ ', 'minutes', 15],
  ['١٫٥', 'hours', 90],
  ['48', 'hours', 2880],
] as const)('parses the custom duration %j in %s as %i minutes', (duration, unit, expectedMinutes) => {
  expect(parseOffer({ arrival: { preset: 'custom', duration, unit } }).data?.arrivalMinutes).toBe(
    expectedMinutes,
  );
});

test.each([
  ['14', 'minutes', 'Choose between 15 min and 2 days.'],
  ['49', 'hours', 'Choose between 15 min and 2 days.'],
  ['soon', 'minutes', 'Enter the duration in digits, such as 90.'],
  ['', 'minutes', 'Enter the duration in digits, such as 90.'],
] as const)('rejects the custom duration %j in %s with its cause', (duration, unit, expectedMessage) => {
  expect(getMessages({ arrival: { preset: 'custom', duration, unit } })).toEqual([expectedMessage]);
});

test('requires an arrival time', () => {
  expect(getMessages({ arrival: buildOfferValues().arrival })).toEqual(['Choose an arrival time.']);
});

test('accepts an estimate whose minimum equals its maximum', () => {
  expect(parseOffer({ estimate: { estMin: '100', estMax: '١٠٠' } }).success).toBe(true);
});

test('reports a maximum below the minimum while another field is invalid', () => {
  expect(getMessages({ inspectionFee: '', estimate: { estMin: '100', estMax: '80' } })).toContain(
    'The maximum must be at least ₪100.00.',
  );
});

test('reports only the missing amount when the maximum is empty', () => {
  expect(getMessages({ estimate: { estMin: '100', estMax: '' } })).toEqual(['Enter an amount.']);
});

test.each([15, 45, 90, 180, 2880])('round-trips an offer that arrives in %i minutes', (arrivalMinutes) => {
  const terms = { ...TERMS, inspectionFee: 0, estMax: 200.5, arrivalMinutes };

  expect(offerSchema.parse(buildOfferValues(terms))).toEqual(terms);
});
