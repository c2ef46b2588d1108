import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { GuestState } from '../../components/auth/GuestState';
import { ProviderListCard } from '../../components/providers/ProviderListCard';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFavourites } from '../../hooks/favourites';
import { useCurrentUser } from '../../stores/session';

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
    <CardList
      data={query.data}
      renderItem={({ item }) => (
        <ProviderListCard provider={{ ...item, available: item.available && item.isListed }} showsFields />
      )}
      ListEmptyComponent={
        query.data ? (
          emptyState
        ) : (
          <QueryFallback query={query} errorTitle={t('common.loadErrors.favourites')} />
        )
      }
      onRefresh={query.refetch}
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
