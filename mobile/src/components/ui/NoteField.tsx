import type { FieldValues } from 'react-hook-form';

import { LIMITS } from '../../forms/limits';
import { TextField, type TextFieldProps } from './TextField';

/** A multiline note or reason, with a counter up to `LIMITS.noteLength`. */
export function NoteField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField multiline characterLimit={LIMITS.noteLength} {...props} />;
}
