import { t } from 'i18next';
import { z } from 'zod';

import { formatMoney, parseAmount } from '../format/money';
import { countCharacters } from '../format/text';

/** Trimmed text. A `minLength` of 0 makes it optional. */
export function buildTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length === 0 && minLength > 0) context.addIssue(t('common.form.required'));
      else if (length < minLength) context.addIssue(t('common.form.tooShort', { minLength }));
      else if (length > maxLength) context.addIssue(t('common.form.tooLong', { maxLength }));
    });
}

/** Turns a typed amount into a number of shekels. */
export function buildAmountSchema(maximum: number) {
  return z.string().transform((text, context) => {
    const result = parseAmount(text);
    if ('error' in result) {
      context.addIssue(t(`common.form.amount.${result.error}`));
      return z.NEVER;
    }
    if (result.amount > maximum)
      context.addIssue(t('common.form.amount.tooHigh', { maximum: formatMoney(maximum) }));
    return result.amount;
  });
}
