import { useTranslation } from 'react-i18next';

import { Text } from './Text';
import { isolateText } from '../../format/text';

/** Another user's words, such as a note or a reason. */
export function Quote({ text }: { text: string | null }) {
  const { t } = useTranslation();
  return text ? <Text variant="secondary">{t('common.quote', { text: isolateText(text) })}</Text> : null;
}
