import { useTranslation } from 'react-i18next';

import type { RequestSummary, StatusGroup } from '../../api/schema';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { PillGroup, type PillOption } from '../ui/PillGroup';

interface StatusGroupPillsProps {
  value: StatusGroup;
  onChange(value: StatusGroup): void;
  /** Its count is shown once every page has loaded. */
  activeQuery?: PagedQuery<RequestSummary>;
}

export function StatusGroupPills({ activeQuery, ...props }: StatusGroupPillsProps) {
  const { t } = useTranslation();
  const activeCount = activeQuery?.hasNextPage ? undefined : activeQuery?.data?.length;
  const activeLabel = t('requests.list.active');
  const options: PillOption<StatusGroup>[] = [
    { value: 'active', label: activeCount ? `${activeLabel} (${activeCount})` : activeLabel },
    { value: 'history', label: t('requests.list.history') },
  ];
  return <PillGroup label={t('requests.list.overline')} options={options} {...props} />;
}
