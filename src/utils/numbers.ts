import { getLanguage } from '../i18n';

const SEPARATORS = { tr: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };

const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** "1.250,5" in Turkish and "1,250.5" in English, with exactly `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const { group, decimal } = SEPARATORS[getLanguage()];
  return value
    .toFixed(fractionDigits)
    .replace('.', decimal)
    .replace(/\d+/, (wholePart) => wholePart.replace(/\B(?=(\d{3})+$)/g, group));
}

/** "%6" in Turkish and "6%" in English, for a `ratio` of 0.06. */
export function formatPercent(ratio: number): string {
  const percentage = formatNumber(ratio * 100);
  return getLanguage() === 'tr' ? `%${percentage}` : `${percentage}%`;
}

/** "1.250,50" or "800", without the currency sign: the text of an amount field. */
export function formatAmount(amountKurus: number): string {
  return formatNumber(amountKurus / 100, amountKurus % 100 === 0 ? 0 : 2);
}

export function formatMoney(amountKurus: number): string {
  return `${amountKurus < 0 ? '-' : ''}₺${formatAmount(Math.abs(amountKurus))}`;
}

/** Accepts Turkish and English separators in either language. Returns null for any other format. */
export function parseAmountKurus(text: string): number | null {
  const amountText = text.replace(/₺|TRY|TL|\s/gi, '');
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, liraText = '', kurusText = ''] = match;
  return Number(liraText.replace(/\D/g, '')) * 100 + Number(kurusText.padEnd(2, '0'));
}

/** Accepts a comma or a period as the decimal separator. Returns null for any other format. */
export function parseDecimal(text: string): number | null {
  const decimalText = text.trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(decimalText) ? Number(decimalText) : null;
}
