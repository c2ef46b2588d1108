import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

const VARIANTS = {
  received: { fill: 'inset', border: 'inset', text: 'text' },
  sent: { fill: 'accent', border: 'accent', text: 'onAccent' },
  waiting: { fill: 'accentFill', border: 'accent', text: 'text' },
  failed: { fill: 'transparent', border: 'danger', text: 'text' },
  removed: { fill: 'transparent', border: 'border', text: 'textTertiary' },
} satisfies Record<string, Record<string, ColorName>>;

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  isOwn: boolean;
  text: string | null;
  /** A server path or a local URI. */
  photo?: string | null;
  onLongPress?(): void;
}

export function Bubble({ variant, isOwn, text, photo, onLongPress }: BubbleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const palette = VARIANTS[variant];
  const isUnsent = variant === 'waiting' || variant === 'failed';
  const frame = [styles.frame, isUnsent && styles.dashed, { borderColor: colors[palette.border] }];
  const menuProps = onLongPress && {
    onLongPress,
    accessibilityActions: [{ name: 'longpress', label: t('chat.messageOptions') }],
    onAccessibilityAction: onLongPress,
  };
  const TextContainer = menuProps ? PressableScale : View;
  return (
    <>
      {photo && (
        <PressableScale
          aria-label={t('chat.openPhoto')}
          onPress={() => setIsViewerOpen(true)}
          style={isUnsent && [frame, styles.unsentPhoto]}
          {...menuProps}
        >
          <Photo source={photo} style={styles.photo} />
        </PressableScale>
      )}
      {text ? (
        <TextContainer
          style={[
            frame,
            styles.text,
            isOwn ? styles.own : styles.other,
            { backgroundColor: colors[palette.fill] },
          ]}
          {...menuProps}
        >
          <Text color={palette.text}>{text}</Text>
        </TextContainer>
      ) : null}
      {photo && isViewerOpen && <PhotoViewer sources={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const BUBBLE_RADIUS = 14;
const TAIL_RADIUS = 4;

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: BUBBLE_RADIUS },
  dashed: { borderStyle: 'dashed' },
  text: { maxWidth: '82%', paddingHorizontal: spacing.md, paddingVertical: 10 },
  own: { borderBottomEndRadius: TAIL_RADIUS },
  other: { borderBottomStartRadius: TAIL_RADIUS },
  photo: { width: 200, height: 150, borderRadius: BUBBLE_RADIUS },
  unsentPhoto: { padding: 2 },
});
