import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReviewResponse } from '../../api/schema';
import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useReplyToReview } from '../../hooks/providerActions';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextField } from '../ui/TextField';

const replySchema = z.object({ reply: buildTextSchema(1, LIMITS.noteLength) });

export function ReviewReplySheet({ review, onClose }: { review: ReviewResponse; onClose(): void }) {
  const { t } = useTranslation();
  const replyToReview = useReplyToReview(review);
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { reply: '' } });
  const submit = form.handleSubmit(({ reply }) => replyToReview.mutate(reply, { onSuccess: onClose }));
  return (
    <ConfirmSheet
      title={t('provider.review.reply')}
      message={t('provider.review.replyText')}
      confirmLabel={t('provider.review.replyConfirm')}
      isSubmitting={replyToReview.isPending}
      hasUnsavedInput={form.formState.isDirty}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reply"
        label={t('provider.review.replyLabel')}
        characterLimit={LIMITS.noteLength}
        multiline
      />
    </ConfirmSheet>
  );
}
