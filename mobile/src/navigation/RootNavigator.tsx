import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LocationScreen } from '../screens/auth/LocationScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ProviderListScreen } from '../screens/browse/ProviderListScreen';
import { ProviderProfileScreen } from '../screens/browse/ProviderProfileScreen';
import { ProviderSearchScreen } from '../screens/browse/ProviderSearchScreen';
import { AssistantScreen } from '../screens/customer/AssistantScreen';
import { NewRequestScreen } from '../screens/customer/NewRequestScreen';
import { OfferFormScreen } from '../screens/provider/OfferFormScreen';
import { ProviderApplicationScreen } from '../screens/provider/ProviderApplicationScreen';
import { ProviderProfileEditScreen } from '../screens/provider/ProviderProfileEditScreen';
import { AuditLogScreen } from '../screens/reviewer/AuditLogScreen';
import { ReviewerProviderScreen } from '../screens/reviewer/ReviewerProviderScreen';
import { ReviewerReportScreen } from '../screens/reviewer/ReviewerReportScreen';
import { SuspendedCustomersScreen } from '../screens/reviewer/SuspendedCustomersScreen';
import { BlockedUsersScreen } from '../screens/settings/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditAccountScreen } from '../screens/settings/EditAccountScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { ChatScreen } from '../screens/shared/ChatScreen';
import { NotificationsScreen } from '../screens/shared/NotificationsScreen';
import { RequestScreen } from '../screens/shared/RequestScreen';
import { usePreferencesStore } from '../stores/preferences';
import { useSessionStore } from '../stores/session';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const hasLocation = usePreferencesStore((state) => state.location !== null);
  const isSignedIn = useSessionStore((state) => state.user !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasLocation ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Location" component={LocationScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="ProviderList" component={ProviderListScreen} />
      <Stack.Screen name="ProviderSearch" component={ProviderSearchScreen} />
      <Stack.Screen name="ProviderProfile" component={ProviderProfileScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      {/* These leave the stack when the session ends. */}
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="NewRequest" component={NewRequestScreen} />
          <Stack.Screen name="Request" component={RequestScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="OfferForm" component={OfferFormScreen} />
          <Stack.Screen name="ProviderApplication" component={ProviderApplicationScreen} />
          <Stack.Screen name="ProviderProfileEdit" component={ProviderProfileEditScreen} />
          <Stack.Screen name="ReviewerProvider" component={ReviewerProviderScreen} />
          <Stack.Screen name="ReviewerReport" component={ReviewerReportScreen} />
          <Stack.Screen name="SuspendedCustomers" component={SuspendedCustomersScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
          <Stack.Screen name="EditAccount" component={EditAccountScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
