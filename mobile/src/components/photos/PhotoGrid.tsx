import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '../ui/PressableScale';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { TileGrid } from './TileGrid';

interface PhotoGridProps {
  paths: string[];
  columnCount?: number;
  /** Keeps the photos out of the disk cache, as an ID photo requires. */
  isSensitive?: boolean;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ paths, columnCount = 3, isSensitive }: PhotoGridProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (paths.length === 0) return null;
  return (
    <>
      <TileGrid columnCount={columnCount}>
        {paths.map((path, index) => (
          <PressableScale
            key={path}
            aria-label={t('photos.position', { number: index + 1, total: paths.length })}
            onPress={() => setOpenIndex(index)}
          >
            <Photo source={path} isSensitive={isSensitive} />
          </PressableScale>
        ))}
      </TileGrid>
      {openIndex !== null && (
        <PhotoViewer
          sources={paths}
          initialIndex={openIndex}
          isSensitive={isSensitive}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
