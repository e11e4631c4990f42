import { i18n } from '../../src/i18n';
import { formatMoney, formatPercent, parseAmountKurus, parseDecimal } from '../../src/utils';

test.each([
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ['1250,5', 125050],
  ['₺1.250,50', 125050],
  ['1.250', 125000],
  ['1250 TL', 125000],
  ['12.50', 1250],
  ['19,99', 1999],
  ['10.000.000', 1_000_000_000],
  ['0', 0],
])('parseAmountKurus reads %s as %i', (text, expected) => {
  expect(parseAmountKurus(text)).toBe(expected);
});

test.each(['1.25.0', '12,3456', '0,125', '-5', '1e3', 'TL', ''])('parseAmountKurus refuses "%s"', (text) => {
  expect(parseAmountKurus(text)).toBeNull();
});

test.each(['72,5', '72.5', ' 72,50 '])('parseDecimal reads "%s" as 72.5', (text) => {
  expect(parseDecimal(text)).toBe(72.5);
});

test.each(['', '7,2,5', 'abc', '-1'])('parseDecimal refuses "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['tr', 80000, '₺800'],
  ['tr', 125050, '₺1.250,50'],
  ['tr', -1_000_000_000, '-₺10.000.000'],
  ['en', 125050, '₺1,250.50'],
])('formatMoney in %s writes %i as %s', async (language, amountKurus, expected) => {
  await i18n.changeLanguage(language);

  expect(formatMoney(amountKurus)).toBe(expected);
});

test.each([
  ['tr', '%6'],
  ['en', '6%'],
])('formatPercent in %s writes %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatPercent(2 / 31)).toBe(expected);
});
