import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReportInput, ReportReason } from '../../api/schema';
import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useCreateReport } from '../../hooks/moderation';
import { FormSheet } from '../ui/FormSheet';
import { Hint } from '../ui/Hint';
import { NoteField } from '../ui/NoteField';
import { PillField } from '../ui/PillField';

export type ReportedSubject = Pick<ReportInput, 'subjectType' | 'subjectId'>;

const REASONS = ['abuse', 'fraud', 'spam', 'inappropriate', 'other'] as const satisfies ReportReason[];

export function ReportFormSheet({ target, onClose }: { target: ReportedSubject; onClose(): void }) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const reportSchema = z.object({
    reason: z.enum(REASONS, t('moderation.report.reasonRequired')),
    note: buildTextSchema(0, LIMITS.noteLength),
  });
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { note: '' } });
  return (
    <FormSheet
      title={t(`moderation.report.titles.${target.subjectType}`)}
      confirmLabel={t('moderation.report.submit')}
      isSubmitting={createReport.isPending}
      form={form}
      onSubmit={(values) => createReport.mutate({ ...target, ...values }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PillField
        control={form.control}
        name="reason"
        label={t('moderation.report.question')}
        options={REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
      />
      <NoteField control={form.control} name="note" label={t('moderation.report.note')} />
      <Hint icon={Lock} text={t('moderation.report.privacyHint')} />
    </FormSheet>
  );
}
