import i18next, { t } from 'i18next';
import { Linking } from 'react-native';

import { buildApiUrl } from '../api/client';
import { buildPhoneUrl } from '../format/phone';
import { showToast } from './toasts';

type PublicPage = 'terms' | 'privacy' | 'support' | 'account-deletion';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', t('common.cannotOpenLink')));
}

export function callPhone(phone: string): void {
  openUrl(buildPhoneUrl(phone));
}

export function openPublicPage(page: PublicPage): void {
  openUrl(buildApiUrl(`/${page}?lang=${i18next.language}`));
}
