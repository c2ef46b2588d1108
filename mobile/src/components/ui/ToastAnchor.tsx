import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastLayoutStore } from '../../stores/toastLayout';

interface ToastAnchorProps extends Omit<ViewProps, 'onLayout'> {
  /** The space below this view while the keyboard is closed. */
  bottomInset: number;
}

/** A view at the bottom of the window. While its screen is focused, toasts appear above it. */
export function ToastAnchor({ bottomInset, ...props }: ToastAnchorProps) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const frame = { height, bottomInset };
    useToastLayoutStore.setState(({ anchors }) => ({ anchors: [...anchors, frame] }));
    return () =>
      useToastLayoutStore.setState(({ anchors }) => ({
        anchors: anchors.filter((other) => other !== frame),
      }));
  }, [isFocused, height, bottomInset]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
