import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import type { ProviderCard } from '../../api/schema';
import { setFavourite, useFavourites } from '../../hooks/favourites';
import { requireAccount } from '../../navigation/signInFlow';
import { useCurrentUser } from '../../stores/session';
import { IconButton } from '../ui/IconButton';

export function FavouriteButton({
  provider,
  variant,
}: {
  provider: ProviderCard;
  variant?: 'square' | 'plain';
}) {
  const { t } = useTranslation();
  const role = useCurrentUser()?.role ?? 'customer';
  const isFavourite = useFavourites().data?.some(({ id }) => id === provider.id) ?? false;
  if (role !== 'customer') return null;
  return (
    <IconButton
      icon={Heart}
      variant={variant}
      isFilled={isFavourite}
      color={isFavourite ? 'accent' : 'textSecondary'}
      label={t(isFavourite ? 'browse.favourites.remove' : 'browse.favourites.add')}
      onPress={() => requireAccount(() => setFavourite(provider, !isFavourite))}
    />
  );
}
