import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RequestInput, ServiceField } from '../api/schema';

/** Values that replace those of the saved draft. */
export type RequestPrefill = Partial<Omit<RequestInput, 'id' | 'mode'>>;

export type TabRoutes = {
  Home: undefined;
  MyRequests: undefined;
  Favourites: undefined;
  Inbox: undefined;
  MyOffers: undefined;
  Jobs: undefined;
  Applications: undefined;
  ReviewerProviders: undefined;
  Reports: undefined;
  Account: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Location: undefined;
  SignIn: undefined;
  Onboarding: undefined;
  ProviderList: { field: ServiceField; cityId?: string };
  ProviderSearch: undefined;
  ProviderProfile: { providerId: string };
  Assistant: { text?: string } | undefined;
  NewRequest: { prefill?: RequestPrefill; queueItemId?: string } | undefined;
  Request: { requestId: string };
  Chat: { requestId: string; providerId: string };
  Notifications: undefined;
  OfferForm: { requestId: string; queueItemId?: string };
  ProviderApplication: undefined;
  ProviderProfileEdit: undefined;
  ReviewerProvider: { providerId: string };
  ReviewerReport: { reportId: string };
  SuspendedCustomers: undefined;
  AuditLog: undefined;
  EditAccount: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootRoutes {}
  }
}
