import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReviewResponse } from '../../api/schema';
import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useReplyToReview } from '../../hooks/providerActions';
import { FormSheet } from '../ui/FormSheet';
import { NoteField } from '../ui/NoteField';

const replySchema = z.object({ reply: buildTextSchema(1, LIMITS.noteLength) });

export function ReviewReplySheet({ review, onClose }: { review: ReviewResponse; onClose(): void }) {
  const { t } = useTranslation();
  const replyToReview = useReplyToReview(review);
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { reply: '' } });
  return (
    <FormSheet
      title={t('provider.review.reply')}
      message={t('provider.review.replyText')}
      confirmLabel={t('provider.review.replyConfirm')}
      isSubmitting={replyToReview.isPending}
      form={form}
      onSubmit={({ reply }) => replyToReview.mutate(reply, { onSuccess: onClose })}
      onClose={onClose}
    >
      <NoteField control={form.control} name="reply" label={t('provider.review.replyLabel')} />
    </FormSheet>
  );
}
