import fc from 'fast-check';

import { formatMoney, formatMoneyRange, parseAmount } from './money';

test.each([
  ['١٥٠٫٥', 150.5],
  ['۱۵۰', 150],
  ['1,500', 1500],
  ['١٬٥٠٠', 1500],
  ['1 500', 1500],
  ['1,250.50', 1250.5],
  ['12,5', 12.5],
  [' 150 ₪', 150],
  ['150 شيكل', 150],
  ['\u200f150.', 150],
  ['0', 0],
])('parseAmount reads %j as %d', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

test.each([
  ['1e3', 'notANumber'],
  ['100-200', 'notANumber'],
  ['1,5,0', 'notANumber'],
  ['-5', 'negative'],
  ['1.234', 'tooManyDecimals'],
  ['', 'empty'],
  ['₪', 'empty'],
])('parseAmount rejects %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test('formatMoney groups thousands and isolates the direction', () => {
  expect(formatMoney(1250.5)).toBe('\u2066₪1,250.50\u2069');
});

test('formatMoneyRange isolates the whole range, so that it reads left to right', () => {
  expect(formatMoneyRange(100, 200)).toBe('\u2066₪100.00 – 200.00\u2069');
});

test('parseAmount reads back every formatted amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 5_000_000 }), (agorot) => {
      expect(parseAmount(formatMoney(agorot / 100))).toEqual({ amount: agorot / 100 });
    }),
    { seed: 1 },
  );
});
