import { type ReactNode, type Ref, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  I18nManager,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
  type View,
} from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { getScript, getTextStyle, MAX_FONT_SCALE } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { FocusedFrameContext } from './FormScrollView';
import { Row } from './Stack';

export interface InputProps extends TextInputProps {
  value: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A framed text input without a visible label. Forms use `TextField`. */
export function Input({
  leading,
  trailing,
  hasError,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors();
  const { i18n } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const frame = useRef<View>(null);
  const reportFocusedFrame = use(FocusedFrameContext);
  const { fontFamily, fontSize } = getTextStyle('body', getScript(i18n.language, props.value));
  const validBorderColor = isFocused ? colors.text : colors.borderStrong;
  const textColor = props.readOnly ? colors.textSecondary : colors.text;
  const frameColors = {
    backgroundColor: props.readOnly ? colors.inset : colors.card,
    borderColor: hasError ? colors.danger : validBorderColor,
  };
  // Unlike on Text, left and right are not mirrored on a TextInput.
  const textAlign = I18nManager.isRTL ? 'right' : 'left';
  return (
    <Row
      ref={frame}
      onLayout={() => isFocused && reportFocusedFrame?.(frame.current)}
      style={[styles.frame, frameColors, frameStyle]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          reportFocusedFrame?.(frame.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          reportFocusedFrame?.(null);
          onBlur?.(event);
        }}
        style={[styles.input, { fontFamily, fontSize, textAlign, color: textColor }, style]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingHorizontal: 14, borderRadius: radius.card, borderWidth: 1 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 0, paddingVertical: spacing.md },
});
