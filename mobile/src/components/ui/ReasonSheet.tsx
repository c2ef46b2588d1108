import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { PillGroup } from './PillGroup';
import { TextField } from './TextField';

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  onConfirm(reason: string): void;
  /** Common reasons, which fill the field with one tap. */
  suggestions?: readonly string[];
  isOptional?: boolean;
}

export function ReasonSheet({
  onConfirm,
  suggestions = [],
  isOptional,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ reason: buildTextSchema(isOptional ? 0 : 1, LIMITS.noteLength) })),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const submit = form.handleSubmit((values) => onConfirm(values.reason));
  return (
    <ConfirmSheet {...sheetProps} hasUnsavedInput={reason !== ''} onConfirm={() => void submit()}>
      {children}
      {suggestions.length > 0 && (
        <PillGroup
          label={t('common.form.commonReasons')}
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={reason}
          onChange={(suggestion) => form.setValue('reason', suggestion, { shouldValidate: true })}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t(isOptional ? 'common.form.optionalReason' : 'common.form.reason')}
        characterLimit={LIMITS.noteLength}
        multiline
      />
    </ConfirmSheet>
  );
}
