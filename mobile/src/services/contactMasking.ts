import { t } from 'i18next';

import { showToast } from './toasts';

/** What the server stores in place of a phone number, email address or link. */
const MASK = '•••';

/** Tells the author why the stored text differs from what they sent. */
export function explainMasking(sentText: string | null | undefined, storedText: string | null): void {
  if (storedText?.includes(MASK) && storedText !== sentText?.trim()) {
    showToast('info', t('common.masked.title'), { detail: t('common.masked.reason') });
  }
}
