import type { FieldValues } from 'react-hook-form';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** Pair it with `buildAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField inputMode="decimal" leading={<Text color="textTertiary">₪</Text>} {...props} />;
}
