import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../format/time';
import { Hint } from '../ui/Hint';

export function PreferredTimeHint({ preferredAt }: { preferredAt: string | null }) {
  const { t } = useTranslation();
  if (!preferredAt) return null;
  return (
    <Hint
      icon={CalendarClock}
      text={t('provider.inbox.preferredAt', { time: formatDateTime(preferredAt) })}
    />
  );
}
