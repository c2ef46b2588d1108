import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderStatus, UserResponse } from '../../api/schema';
import { invalidateProviderAccount, useOwnProvider } from '../../hooks/ownProvider';
import { openPublicPage } from '../../services/links';
import { useApplicationDraft } from '../../stores/applicationDraft';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Column } from '../ui/Stack';
import { ApplicationOutline } from './ApplicationOutline';
import { ReviewerReason } from './ReviewerReason';
import { SwitchRoleButton } from './SwitchRoleButton';

interface ApplicationStatusProps {
  user: UserResponse;
  /** Null before the first application. */
  status: Exclude<ProviderStatus, 'approved'> | null;
}

const STATUS_APPEARANCES = {
  pending: { icon: Hourglass, tone: 'accent' },
  rejected: { icon: FileX, tone: 'neutral' },
  suspended: { icon: ShieldAlert, tone: 'danger' },
} as const;

/** The Inbox tab's body for a provider who is not approved. */
export function ApplicationStatusBody({ user, status }: ApplicationStatusProps) {
  const { t } = useTranslation();
  const draft = useApplicationDraft(user.id);
  const provider = useOwnProvider().data;
  return (
    <ScrollBody onRefresh={invalidateProviderAccount}>
      {status ? (
        <Column justify="center" style={styles.status}>
          <View>
            <EmptyState
              {...STATUS_APPEARANCES[status]}
              title={t(`application.${status}.title`)}
              message={t(`application.${status}.text`)}
            />
          </View>
          <ReviewerReason reason={status === 'rejected' ? provider?.rejectReason : user.suspensionReason} />
        </Column>
      ) : (
        <ApplicationOutline completedStepCount={draft?.completedStepCount ?? 0} />
      )}
      {user.canChangeRole && <SwitchRoleButton />}
    </ScrollBody>
  );
}

/** The Inbox tab's main action for a provider who is not approved. */
export function ApplicationStatusFooter({ user, status }: ApplicationStatusProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useApplicationDraft(user.id);
  if (status === 'suspended') {
    return <Button label={t('application.suspended.support')} onPress={() => openPublicPage('support')} />;
  }
  const setupLabel = t(draft ? 'application.setup.resume' : 'application.setup.start');
  return (
    <Button
      variant={status === 'pending' ? 'secondary' : 'primary'}
      label={status ? t(`application.${status}.edit`) : setupLabel}
      onPress={() => navigation.navigate('ProviderApplication')}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});
