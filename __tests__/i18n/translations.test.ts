import { en } from '../../src/i18n/en';
import { tr } from '../../src/i18n/tr';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? (text.match(/{{(?!count}})\w+}}/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(text, `${prefix}${key}.`),
  );
}

test('both languages use the same placeholders', () => {
  expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(tr)));
});

test('plural forms work on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;

  jest.isolateModules(() => {
    const { i18n } = require('../../src/i18n');
    expect([1, 2].map((count) => i18n.t('common.time.days', { count, lng: 'en' }))).toEqual(['1 day', '2 days']);
  });

  Intl.PluralRules = PluralRules;
});
