import { useTranslation } from 'react-i18next';

import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

const BUBBLE_WIDTHS = ['62%', '44%', '70%'] as const;

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible grows justify="flex-end" role="progressbar" aria-label={t('common.loading')}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 ? 'flex-end' : 'flex-start'}>
          <Skeleton width={width} height={44} />
        </Column>
      ))}
    </Column>
  );
}
