import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countCharacters, isolateLtr } from '../../format/text';
import { Hint } from './Hint';
import { Input, type InputProps } from './Input';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'maxLength'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shows a counter. Longer text stays in the field, so that a paste loses nothing. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, characterLimit, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const length = countCharacters(value);
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="overline">{label}</Text>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={length > characterLimit ? 'danger' : 'textTertiary'}
            style={styles.counter}
          >
            {isolateLtr(`${length} / ${characterLimit}`)}
          </Text>
        )}
      </Row>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        style={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {error?.message ? <Hint tone="danger" text={error.message} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
