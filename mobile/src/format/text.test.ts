import { countCharacters, normalizeSearchText } from './text';

test('countCharacters ignores surrounding spaces', () => {
  expect(countCharacters(`  ${'x'.repeat(19)}  `)).toBe(19);
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('🔧'.repeat(1000))).toBe(1000);
});

test.each([
  ['رأس العين', 'راس العين'],
  ['المخفيّة', 'المخفيه'],
  ['رفـيديا', 'رفيديا'],
  ['Rafidia', 'rafidia'],
])('normalizeSearchText treats %s like %s', (text, variant) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(variant));
});
