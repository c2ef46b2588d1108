import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ParticipantRequest } from '../../api/schema';
import { formatName, getFirstName } from '../../format/names';
import { isolateText } from '../../format/text';
import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { useSaveReview } from '../../hooks/reviews';
import { FormSheet } from '../ui/FormSheet';
import { Hint } from '../ui/Hint';
import { NoteField } from '../ui/NoteField';
import { Column } from '../ui/Stack';
import { StarInput } from './StarInput';

export function RatingSheet({ request, onClose }: { request: ParticipantRequest; onClose(): void }) {
  const { t } = useTranslation();
  const saveReview = useSaveReview(request);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        stars: z.number().min(1, t('requests.rating.required')),
        comment: buildTextSchema(0, LIMITS.noteLength),
      }),
    ),
    defaultValues: { stars: request.review?.stars ?? 0, comment: request.review?.comment ?? '' },
  });
  const displayName = request.provider?.displayName;
  return (
    <FormSheet
      title={t('requests.rating.title', {
        name: isolateText(displayName ? getFirstName(displayName) : formatName(null)),
      })}
      confirmLabel={t('requests.rating.submit')}
      cancelLabel={t('requests.rating.later')}
      isSubmitting={saveReview.isPending}
      form={form}
      onSubmit={(values) => saveReview.mutate(values, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <Column gap="none" align="center">
            <StarInput value={field.value} onChange={field.onChange} />
            {fieldState.error?.message ? <Hint tone="danger" text={fieldState.error.message} /> : null}
          </Column>
        )}
      />
      <NoteField control={form.control} name="comment" label={t('requests.rating.comment')} />
    </FormSheet>
  );
}
