import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Hint } from '../ui/Hint';
import { PressableScale } from '../ui/PressableScale';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

const ID_CARD_ASPECT_RATIO = 1.586;

/** `path` is null once the server has deleted the file. */
export function IdentityPhoto({ path }: { path: string | null }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const title = t('reviewer.provider.identityPhoto');
  if (!path) return <Hint icon={Lock} text={t('reviewer.provider.identityPhotoDeleted')} />;
  return (
    <Column gap="sm">
      <SectionHeader
        title={title}
        trailing={<Hint icon={Lock} text={t('reviewer.provider.reviewersOnly')} />}
      />
      <PressableScale aria-label={title} onPress={() => setIsViewerOpen(true)}>
        <Photo
          source={path}
          size="full"
          isSensitive
          style={[styles.photo, { backgroundColor: colors.inset }]}
        />
      </PressableScale>
      {isViewerOpen && <PhotoViewer sources={[path]} isSensitive onClose={() => setIsViewerOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: ID_CARD_ASPECT_RATIO },
});
