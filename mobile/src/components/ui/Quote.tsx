import { useTranslation } from 'react-i18next';

import { isolateText } from '../../format/text';
import { Text } from './Text';

/** Another user's words, such as a note or a reason. */
export function Quote({ text, numberOfLines }: { text: string | null; numberOfLines?: number }) {
  const { t } = useTranslation();
  return text ? (
    <Text variant="secondary" numberOfLines={numberOfLines}>
      {t('common.quote', { text: isolateText(text) })}
    </Text>
  ) : null;
}
