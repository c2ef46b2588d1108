import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getIndexAfterSwipe } from './paging';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

const SWIPE_ACTIVATION_DISTANCE = 12;

interface PhotoViewerProps {
  /** Server paths or local URIs. */
  sources: string[];
  initialIndex?: number;
  isSensitive?: boolean;
  onClose(): void;
}

/** Covers the screen while it is mounted. */
export function PhotoViewer({ sources, initialIndex = 0, isSensitive, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // Transforms are not mirrored in RTL.
  const pageOffset = I18nManager.isRTL ? -width : width;
  const scrollPosition = useSharedValue(initialIndex);
  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollPosition.get() * pageOffset }],
  }));

  const showPage = (nextIndex: number) => {
    setIndex(nextIndex);
    scrollPosition.set(withTiming(nextIndex));
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => scrollPosition.set(index - translationX / pageOffset))
    .onEnd((event) => showPage(getIndexAfterSwipe(event, index, sources.length, pageOffset)));

  const describePosition = (pageIndex: number) =>
    t('photos.position', { number: pageIndex + 1, total: sources.length });
  const renderPage = (source: string, pageIndex: number) => (
    <View
      key={source}
      aria-hidden={pageIndex !== index}
      style={[StyleSheet.absoluteFill, { transform: [{ translateX: pageIndex * pageOffset }] }]}
    >
      <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <Photo
          source={source}
          size="full"
          label={describePosition(pageIndex)}
          isSensitive={isSensitive}
          style={styles.fill}
        />
      </ZoomableView>
    </View>
  );
  const barStyle = [styles.bar, { backgroundColor: colors.scrim }];
  const buttonProps = { variant: 'plain', color: 'onPhoto' } as const;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.viewer')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.photoBackground }]}>
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.fill, pagerStyle]}>
              {sources.map(
                (source, pageIndex) => Math.abs(pageIndex - index) <= 1 && renderPage(source, pageIndex),
              )}
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[barStyle, styles.closeBar, { marginTop: insets.top + spacing.md }]}>
          <IconButton {...buttonProps} icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {sources.length > 1 && !isZoomed && (
          <Row style={[barStyle, { marginBottom: insets.bottom + spacing.xl }]}>
            <IconButton
              {...buttonProps}
              icon={ChevronLeft}
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Text variant="secondary" color="onPhoto" aria-live="polite">
              {describePosition(index)}
            </Text>
            <IconButton
              {...buttonProps}
              icon={ChevronRight}
              label={t('photos.next')}
              isDisabled={index === sources.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  fill: { flex: 1 },
  bar: { alignSelf: 'center', borderRadius: radius.pill },
  closeBar: { alignSelf: 'flex-start', marginStart: spacing.md },
});
