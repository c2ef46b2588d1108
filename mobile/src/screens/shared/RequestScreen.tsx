import type { ScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../stores/session';
import { CustomerRequestScreen } from '../customer/CustomerRequestScreen';
import { ProviderRequestScreen } from '../provider/ProviderRequestScreen';

/** One route for both roles, so that a notification or a list opens a request by its id alone. */
export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { requestId } = route.params;
  const RoleScreen = useCurrentUser()?.role === 'provider' ? ProviderRequestScreen : CustomerRequestScreen;
  return <RoleScreen key={requestId} requestId={requestId} />;
}
