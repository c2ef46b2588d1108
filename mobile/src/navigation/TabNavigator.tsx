import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Role } from '../api/schema';
import { Icon } from '../components/ui/Icon';
import { FavouritesScreen } from '../screens/browse/FavouritesScreen';
import { HomeScreen } from '../screens/browse/HomeScreen';
import { MyRequestsScreen } from '../screens/customer/MyRequestsScreen';
import { InboxScreen } from '../screens/provider/InboxScreen';
import { JobsScreen } from '../screens/provider/JobsScreen';
import { MyOffersScreen } from '../screens/provider/MyOffersScreen';
import { ApplicationsScreen } from '../screens/reviewer/ApplicationsScreen';
import { ReportsScreen } from '../screens/reviewer/ReportsScreen';
import { ReviewerProvidersScreen } from '../screens/reviewer/ReviewerProvidersScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { useCurrentUser } from '../stores/session';
import { getScript, getTextStyle } from '../theme/typography';
import { useColors } from '../theme/useColors';
import type { TabRoutes } from './routes';

interface TabDefinition {
  name: keyof TabRoutes;
  icon: LucideIcon;
  component: ComponentType;
}

const ACCOUNT_TAB: TabDefinition = { name: 'Account', icon: User, component: AccountScreen };

const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  customer: [
    { name: 'Home', icon: House, component: HomeScreen },
    { name: 'MyRequests', icon: ClipboardList, component: MyRequestsScreen },
    { name: 'Favourites', icon: Heart, component: FavouritesScreen },
    ACCOUNT_TAB,
  ],
  provider: [
    { name: 'Inbox', icon: Inbox, component: InboxScreen },
    { name: 'MyOffers', icon: Tag, component: MyOffersScreen },
    { name: 'Jobs', icon: Briefcase, component: JobsScreen },
    ACCOUNT_TAB,
  ],
  reviewer: [
    { name: 'Applications', icon: IdCard, component: ApplicationsScreen },
    { name: 'ReviewerProviders', icon: Users, component: ReviewerProvidersScreen },
    { name: 'Reports', icon: Flag, component: ReportsScreen },
    ACCOUNT_TAB,
  ],
};

// The default height clips the descenders of Arabic labels.
const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const role = useCurrentUser()?.role ?? 'customer';
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: getTextStyle('caption', getScript(i18n.language, ''), 'semibold'),
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS_BY_ROLE[role].map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            // On iOS, the default label ends in English: "tab, 1 of 4".
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'text' : 'textTertiary'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
