import { createContext, type ReactNode, useCallback, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

/** Leaves space for the error line below an input, as far as the viewport has it. */
const INPUT_BOTTOM_MARGIN = 32;

/** `Input` calls it with its frame when it gains focus or grows, and with null when it loses focus. */
export const FocusedFrameContext = createContext<((frame: View | null) => void) | null>(null);

interface FormScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'style'> {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps the focused input visible when the keyboard shrinks the viewport. iOS does not, for multiline text. */
export function FormScrollView({ children, contentStyle, refreshControl, style }: FormScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedFrame = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const scrollToFrame = useCallback((frame: View | null) => {
    focusedFrame.current = frame;
    if (!frame || !content.current) return;
    frame.measureLayout(content.current, (_x, y, _width, height) => {
      const margin = Math.min(INPUT_BOTTOM_MARGIN, Math.max(0, viewport.current.height - height));
      const minTop = y + height + margin - viewport.current.height;
      if (viewport.current.top < minTop) scrollView.current?.scrollTo({ y: minTop, animated: false });
    });
  }, []);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    viewport.current.height = nativeEvent.layout.height;
    scrollToFrame(focusedFrame.current);
  };
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={style}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      contentContainerStyle={styles.container}
    >
      <View ref={content} style={contentStyle}>
        <FocusedFrameContext value={scrollToFrame}>{children}</FocusedFrameContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
