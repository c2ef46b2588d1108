import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReportInput, ReportReason } from '../../api/schema';
import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useCreateReport } from '../../hooks/moderation';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Hint } from '../ui/Hint';
import { PillGroup } from '../ui/PillGroup';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export type ReportTarget = Pick<ReportInput, 'subjectType' | 'subjectId'>;

const REASONS = ['abuse', 'fraud', 'spam', 'inappropriate', 'other'] as const satisfies ReportReason[];

const reportSchema = z.object({ reason: z.enum(REASONS), note: buildTextSchema(0, LIMITS.noteLength) });

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose(): void }) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { note: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const submit = form.handleSubmit((values) =>
    createReport.mutate({ ...target, ...values }, { onSuccess: onClose }),
  );
  return (
    <ConfirmSheet
      title={t(`moderation.report.titles.${target.subjectType}`)}
      confirmLabel={t('moderation.report.submit')}
      isSubmitting={createReport.isPending}
      hasUnsavedInput={form.formState.isDirty}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <Column gap="sm">
        <Text variant="overline">{t('moderation.report.question')}</Text>
        <PillGroup
          label={t('moderation.report.question')}
          options={REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
        {reason.fieldState.invalid && <Hint tone="danger" text={t('moderation.report.reasonRequired')} />}
      </Column>
      <TextField
        control={form.control}
        name="note"
        label={t('moderation.report.note')}
        characterLimit={LIMITS.noteLength}
        multiline
      />
      <Hint icon={Lock} text={t('moderation.report.privacyHint')} />
    </ConfirmSheet>
  );
}
