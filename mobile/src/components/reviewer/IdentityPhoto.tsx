import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityCardPhoto } from '../photos/IdentityCardPhoto';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Hint } from '../ui/Hint';
import { PressableScale } from '../ui/PressableScale';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

/** `path` is null once the server has deleted the file. */
export function IdentityPhoto({ path }: { path: string | null }) {
  const { t } = useTranslation();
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
        <IdentityCardPhoto source={path} />
      </PressableScale>
      {isViewerOpen && <PhotoViewer sources={[path]} isSensitive onClose={() => setIsViewerOpen(false)} />}
    </Column>
  );
}
