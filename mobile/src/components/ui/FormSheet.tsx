import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

export type FormSheetBaseProps = Omit<ConfirmSheetProps, 'onConfirm' | 'hasUnsavedInput'>;

interface FormSheetProps<Values extends FieldValues, Output> extends FormSheetBaseProps {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(values: Output): void;
}

/** A sheet that validates `form` on confirmation, and asks before it discards a change to it. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { form, onSubmit, ...sheetProps } = props;
  const { isDirty } = useFormState({ control: form.control });
  const submit = form.handleSubmit((values) => onSubmit(values));
  return <ConfirmSheet {...sheetProps} hasUnsavedInput={isDirty} onConfirm={() => void submit()} />;
}
