import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildTextSchema } from '../../forms/fieldSchemas';
import { LIMITS } from '../../forms/limits';
import { FormSheet, type FormSheetBaseProps } from './FormSheet';
import { NoteField } from './NoteField';
import { PillGroup } from './PillGroup';

interface ReasonSheetProps extends FormSheetBaseProps {
  onConfirm(reason: string): void;
  /** Common reasons. A tap on one replaces another common reason, and is appended to typed text. */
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
  const applySuggestion = (suggestion: string) => {
    if (reason.includes(suggestion)) return;
    const typedLines = reason.split('\n').filter((line) => !suggestions.includes(line));
    form.setValue('reason', [...typedLines, suggestion].join('\n').trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={(values) => onConfirm(values.reason)}>
      {children}
      {suggestions.length > 0 && (
        <PillGroup
          label={t('common.form.commonReasons')}
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={reason}
          onChange={applySuggestion}
        />
      )}
      <NoteField
        control={form.control}
        name="reason"
        label={t(isOptional ? 'common.form.optionalReason' : 'common.form.reason')}
      />
    </FormSheet>
  );
}
