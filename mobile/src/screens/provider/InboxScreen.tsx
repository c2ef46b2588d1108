import { InboxHeader } from '../../components/inbox/InboxHeader';
import { InboxList } from '../../components/inbox/InboxList';
import { Screen } from '../../components/ui/Screen';

export function InboxScreen() {
  return (
    <Screen header={<InboxHeader />}>
      <InboxList />
    </Screen>
  );
}
