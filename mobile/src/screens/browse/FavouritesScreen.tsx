import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { GuestState } from '../../components/auth/GuestState';
import { ProviderListCard } from '../../components/providers/ProviderListCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { bodyStyles } from '../../components/ui/ScrollBody';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh';
import { useFavourites } from '../../hooks/favourites';
import { useCurrentUser } from '../../stores/session';
import { spacing } from '../../theme/layout';

function FavouriteList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFavourites();
  const emptyState = (
    <EmptyState
      icon={Heart}
      title={t('browse.favourites.emptyTitle')}
      message={t('browse.favourites.emptyText')}
    >
      <Button
        label={t('browse.favourites.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </EmptyState>
  );
  return (
    <FlatList
      data={query.data}
      keyExtractor={(provider) => provider.id}
      renderItem={({ item }) => (
        <ProviderListCard provider={{ ...item, available: item.available && item.isListed }} showsFields />
      )}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      refreshControl={usePullToRefresh(query.refetch)}
      style={bodyStyles.viewport}
      contentContainerStyle={[bodyStyles.content, { gap: spacing.md }]}
    />
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen
      header={
        <ScreenHeader isTab overline={t('browse.favourites.overline')} title={t('common.tabs.Favourites')} />
      }
    >
      {user ? (
        <FavouriteList />
      ) : (
        <GuestState
          icon={Heart}
          title={t('browse.favourites.guestTitle')}
          message={t('browse.favourites.guestText')}
        />
      )}
    </Screen>
  );
}
