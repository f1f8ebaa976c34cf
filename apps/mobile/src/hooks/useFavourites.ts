import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { usePlatformServices } from '../contexts/PlatformServicesContext';
import { api } from '../services/api';
import type { RestaurantSummary } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { useErrorToast } from './useErrorToast';

interface FavouriteChange {
  restaurant: RestaurantSummary;
  isFavourite: boolean;
}

/** The user's favourites, newest first. Disabled for a guest. */
export function useFavourites(): UseQueryResult<RestaurantSummary[]> {
  const { isSignedIn } = useAuth();
  return useQuery({
    queryKey: queryKeys.favourites,
    queryFn: async ({ signal }) => (await api.get('/favourites', { signal })).restaurants,
    enabled: isSignedIn,
  });
}

function applyChange(
  favourites: RestaurantSummary[],
  { restaurant, isFavourite }: FavouriteChange,
): RestaurantSummary[] {
  const others = favourites.filter(({ id }) => id !== restaurant.id);
  return isFavourite ? [restaurant, ...others] : others;
}

/** Returns a setter that asks a guest to sign in, updates the list at once, and undoes a failure. */
export function useSetFavourite(): (restaurant: RestaurantSummary, isFavourite: boolean) => void {
  const { t } = useTranslation('restaurant');
  const { requireSignIn } = useAuth();
  const { haptics } = usePlatformServices();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.favourites;

  const updateCache = (change: FavouriteChange) =>
    queryClient.setQueryData<RestaurantSummary[]>(
      queryKey,
      (favourites) => favourites && applyChange(favourites, change),
    );

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // A shared scope sends rapid toggles one at a time, in order.
    scope: { id: 'favourites' },
    mutationFn: ({ restaurant: { id }, isFavourite }: FavouriteChange) =>
      isFavourite
        ? api.put('/favourites/{id}', { path: { id } })
        : api.delete('/favourites/{id}', { path: { id } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      updateCache(change);
    },
    onError: (error, change) => {
      updateCache({ ...change, isFavourite: !change.isFavourite });
      showErrorToast(t('favourite.failed'), error);
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastChange) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  return (restaurant, isFavourite) =>
    requireSignIn(() => {
      haptics.trigger('selection');
      mutate({ restaurant, isFavourite });
    });
}
