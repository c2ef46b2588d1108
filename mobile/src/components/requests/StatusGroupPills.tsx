import { useTranslation } from 'react-i18next';

import type { StatusGroup } from '../../api/schema';
import { PillGroup } from '../ui/PillGroup';

const STATUS_GROUPS: StatusGroup[] = ['active', 'history'];

export function StatusGroupPills(props: { value: StatusGroup; onChange(value: StatusGroup): void }) {
  const { t } = useTranslation();
  const options = STATUS_GROUPS.map((value) => ({ value, label: t(`requests.list.${value}`) }));
  return <PillGroup label={t('requests.list.overline')} options={options} {...props} />;
}
