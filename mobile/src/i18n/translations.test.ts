import openapi from '../../../server/openapi.json';
import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}${key}`, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const TEXTS = { ar: Object.fromEntries(flatten(ar)), en: Object.fromEntries(flatten(en)) };

function getBaseKeys(language) {
  return new Set(Object.keys(TEXTS[language]).map((key) => key.replace(PLURAL_SUFFIX, '')));
}

function getPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? []).filter((placeholder) => placeholder !== '{{count}}').sort();
}

test('both languages have the same keys', () => {
  expect(getBaseKeys('ar')).toEqual(getBaseKeys('en'));
});

test.each(['ar', 'en'])('%s has every plural form of each counted text', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const pluralKeys = Object.keys({ ...TEXTS.ar, ...TEXTS.en }).filter((key) => PLURAL_SUFFIX.test(key));

  const expectedKeys = pluralKeys.flatMap((key) =>
    forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  expect(expectedKeys.filter((key) => !TEXTS[language][key])).toEqual([]);
});

test.each(['ar', 'en'])('%s translates every error code of the server', (language) => {
  const codes = openapi.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !TEXTS[language][`errors.${code}`])).toEqual([]);
});

test.each(['ar', 'en'])('%s translates every notification type of the server', (language) => {
  const types = openapi.components.schemas.NotificationType.enum;

  expect(types.filter((type) => !TEXTS[language][`notifications.types.${type}`])).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const differingKeys = Object.keys(TEXTS.en).filter(
    (key) =>
      !PLURAL_SUFFIX.test(key) &&
      String(getPlaceholders(TEXTS.en[key])) !== String(getPlaceholders(TEXTS.ar[key])),
  );

  expect(differingKeys).toEqual([]);
});

test('Arabic texts use Western digits', () => {
  expect(Object.values(TEXTS.ar).filter((text) => /[٠-٩]/.test(text))).toEqual([]);
});
