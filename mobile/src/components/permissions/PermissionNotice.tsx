import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface PermissionNoticeProps {
  icon: LucideIcon;
  title: string;
  /** Why the permission is needed, and how to continue without it. */
  message: string;
}

export function PermissionNotice(props: PermissionNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice {...props} tone="warning">
      <Button
        isCompact
        variant="secondary"
        icon={Settings}
        label={t('photos.openSettings')}
        onPress={() => void Linking.openSettings().catch(showErrorToast)}
      />
    </Notice>
  );
}
