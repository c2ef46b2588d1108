import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../format/text';
import { radius } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { TileGrid } from './TileGrid';

interface PhotoGridProps {
  paths: string[];
  columnCount?: number;
  /** The last tile counts the photos past this limit, which the viewer still pages through. */
  maxTileCount?: number;
}

function TileOverlay({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.scrim }]}>
      <Text variant="title" color="onPhoto">
        {text}
      </Text>
    </View>
  );
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ paths, columnCount = 3, maxTileCount = paths.length }: PhotoGridProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (paths.length === 0) return null;

  const renderTile = (path: string, index: number) => {
    const position = t('photos.position', { number: index + 1, total: paths.length });
    const overflowText =
      index === maxTileCount - 1 &&
      paths.length > maxTileCount &&
      isolateLtr(`+${paths.length - maxTileCount}`);
    return (
      <PressableScale
        key={path}
        aria-label={overflowText ? `${position} (${overflowText})` : position}
        onPress={() => setOpenIndex(index)}
      >
        <Photo source={path} />
        {overflowText && <TileOverlay text={overflowText} />}
      </PressableScale>
    );
  };
  return (
    <>
      <TileGrid columnCount={columnCount}>{paths.slice(0, maxTileCount).map(renderTile)}</TileGrid>
      {openIndex !== null && (
        <PhotoViewer sources={paths} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
