import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../format/time';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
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
      {preferredAt && (
        <Hint
          icon={CalendarClock}
          text={t('provider.inbox.preferredAt', { time: formatDateTime(preferredAt) })}
        />
      )}
    </Card>
  );
}
