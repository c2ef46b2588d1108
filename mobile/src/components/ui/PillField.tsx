import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Hint } from './Hint';
import { PillGroup, type PillOption } from './PillGroup';
import { Column } from './Stack';
import { Text } from './Text';

interface PillFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: readonly PillOption<string | number>[];
}

/** A form's single choice, with its label and error. */
export function PillField<Values extends FieldValues, Output>(props: PillFieldProps<Values, Output>) {
  const { control, name, label, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <Text variant="overline">{label}</Text>
      <PillGroup label={label} options={options} value={field.value} onChange={field.onChange} />
      {fieldState.error?.message ? <Hint tone="danger" text={fieldState.error.message} /> : null}
    </Column>
  );
}
