import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../theme/layout';
import { Hint } from './Hint';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Row } from './Stack';

/** About five lines. Longer text scrolls inside the input. */
const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps extends Pick<
  InputProps,
  'aria-label' | 'placeholder' | 'value' | 'onChangeText'
> {
  sendLabel: string;
  onSend(): void;
  /** Disables sending, as blank text does. */
  error?: string;
  isSending?: boolean;
  /** A control before the input. */
  children?: ReactNode;
}

export function MessageInput({
  sendLabel,
  onSend,
  error,
  isSending,
  children,
  ...inputProps
}: MessageInputProps) {
  const isDisabled = inputProps.value.trim() === '' || Boolean(error) || isSending;
  return (
    <>
      <Row align="flex-end">
        {children}
        <Input
          {...inputProps}
          multiline
          hasError={Boolean(error)}
          frameStyle={styles.frame}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          variant="accent"
          label={sendLabel}
          isDisabled={isDisabled}
          onPress={onSend}
        />
      </Row>
      {error ? <Hint tone="danger" text={error} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingTop: 10, paddingBottom: 10 },
});
