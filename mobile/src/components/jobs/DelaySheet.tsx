import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DelayReason } from '../../api/schema';
import { formatDuration } from '../../format/time';
import { useAnnounceDelay } from '../../hooks/providerActions';
import { FormSheet } from '../ui/FormSheet';
import { PillField } from '../ui/PillField';

const DELAY_MINUTES = [15, 30, 60, 120, 240, 1440];
const DEFAULT_DELAY_MINUTES = 30;
const DELAY_REASONS = [
  'checkpoint',
  'road_closed',
  'traffic',
  'previous_job',
  'other',
] as const satisfies DelayReason[];

export function DelaySheet({ requestId, onClose }: { requestId: string; onClose(): void }) {
  const { t } = useTranslation();
  const announceDelay = useAnnounceDelay(requestId);
  const form = useForm({
    resolver: zodResolver(
      z.object({ minutes: z.number(), reason: z.enum(DELAY_REASONS, t('provider.delay.reasonRequired')) }),
    ),
    defaultValues: { minutes: DEFAULT_DELAY_MINUTES },
  });
  return (
    <FormSheet
      title={t('provider.delay.title')}
      confirmLabel={t('provider.delay.confirm')}
      isSubmitting={announceDelay.isPending}
      form={form}
      onSubmit={(delay) => announceDelay.mutate(delay, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PillField
        control={form.control}
        name="reason"
        label={t('provider.delay.reason')}
        options={DELAY_REASONS.map((value) => ({ value, label: t(`requests.delayReasons.${value}`) }))}
      />
      <PillField
        control={form.control}
        name="minutes"
        label={t('provider.delay.minutes')}
        options={DELAY_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
      />
    </FormSheet>
  );
}
