import { useTranslation } from 'react-i18next';

import { useColors } from '../../theme/useColors';
import { PreferredTimeHint } from '../inbox/PreferredTimeHint';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface OfferRequestSummaryProps {
  request: { description: string; preferredAt: string | null };
}

/** What the provider is pricing, above the offer form's fields. */
export function OfferRequestSummary({ request: { description, preferredAt } }: OfferRequestSummaryProps) {
  const { t } = useTranslation();
  return (
    <Card style={{ backgroundColor: useColors().surface }}>
      <Text variant="secondary" numberOfLines={4}>
        {description || t('requests.content.hidden')}
      </Text>
      <PreferredTimeHint preferredAt={preferredAt} />
    </Card>
  );
}
