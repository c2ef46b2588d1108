import {
  ApplicationStatusBody,
  ApplicationStatusFooter,
} from '../../components/application/ApplicationStatus';
import { InboxHeader } from '../../components/inbox/InboxHeader';
import { InboxList } from '../../components/inbox/InboxList';
import { Screen } from '../../components/ui/Screen';
import { useCurrentUser } from '../../stores/session';

export function InboxScreen() {
  const user = useCurrentUser();
  if (!user) return null;
  const status = user.isSuspended ? 'suspended' : user.providerStatus;
  if (status === 'approved') {
    return (
      <Screen header={<InboxHeader />}>
        <InboxList />
      </Screen>
    );
  }
  return (
    <Screen header={<InboxHeader />} footer={<ApplicationStatusFooter user={user} status={status} />}>
      <ApplicationStatusBody user={user} status={status} />
    </Screen>
  );
}
