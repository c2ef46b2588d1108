import { isolateLtr, normalizeDigits, removeDirectionMarks } from './text';

type AmountError = 'empty' | 'negative' | 'notANumber' | 'tooManyDecimals';
type ParsedAmount = { amount: number } | { error: AmountError };

const CURRENCY_WORDS = /₪|شيكل|شيقل|شواكل|nis|ils/gi;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

function formatNumber(amount: number): string {
  return amount.toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
}

export function formatMoney(amount: number): string {
  return isolateLtr(`₪${formatNumber(amount)}`);
}

export function formatMoneyRange(minimum: number, maximum: number): string {
  if (minimum === maximum) return formatMoney(minimum);
  return isolateLtr(`₪${formatNumber(minimum)} – ${formatNumber(maximum)}`);
}

/** A comma before exactly three digits groups thousands; any other comma is a decimal point. */
export function parseAmount(input: string): ParsedAmount {
  const text = normalizeDigits(removeDirectionMarks(input))
    .replace(CURRENCY_WORDS, '')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { error: 'empty' };
  if (/^[-−]/.test(text)) return { error: 'negative' };
  const number = GROUPED_THOUSANDS.test(text) ? text.replace(/[, ]/g, '') : text.replace(',', '.');
  if (!DECIMAL_NUMBER.test(number)) return { error: 'notANumber' };
  if (/\.\d{3}/.test(number)) return { error: 'tooManyDecimals' };
  return { amount: Number(number) };
}
