import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { api } from '../services/api';
import type { Profile, UserListItem, UserPage, UserSummary } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { useErrorToast } from './useErrorToast';

export type FollowRelation = 'followers' | 'following';

interface FollowChange {
  user: UserSummary;
  isFollowing: boolean;
}

/** `data` joins the pages loaded so far. */
export function useFollowList(
  userId: string,
  relation: FollowRelation,
): UseInfiniteQueryResult<UserListItem[]> {
  const { isSignedIn } = useAuth();

  return useInfiniteQuery({
    queryKey: [...queryKeys.follows, userId, relation],
    queryFn: ({ pageParam, signal }) =>
      api.get('/users/{id}/follows', {
        path: { id: userId },
        query: { relation, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.users),
    enabled: isSignedIn,
    staleTime: 0,
  });
}

export function useFollowSuggestions(): UseQueryResult<UserPage> {
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: queryKeys.followSuggestions,
    queryFn: ({ signal }) => api.get('/follow-suggestions', { signal }),
    enabled: isSignedIn,
  });
}

/** Lists are updated and not refetched, so that a row stays where it is and a mistaken tap can be undone. */
function updateCachedFollows(queryClient: QueryClient, { user, isFollowing }: FollowChange): void {
  const updatePage = (page: UserPage): UserPage => ({
    ...page,
    users: page.users.map((item) => (item.user.id === user.id ? { ...item, isFollowing } : item)),
  });
  queryClient.setQueryData<UserPage>(
    queryKeys.followSuggestions,
    (page) => page && updatePage(page),
  );
  queryClient.setQueriesData<InfiniteData<UserPage>>(
    { queryKey: queryKeys.follows },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
  queryClient.setQueryData<Profile>(
    [...queryKeys.profile, user.id],
    (profile) => profile && { ...profile, isFollowing },
  );
}

export function useSetFollow(): UseMutationResult<void, Error, FollowChange> {
  const { t } = useTranslation('social');
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'follow' },
    mutationFn: ({ user, isFollowing }: FollowChange) =>
      isFollowing
        ? api.put('/follows/{id}', { path: { id: user.id } })
        : api.delete('/follows/{id}', { path: { id: user.id } }),
    onSuccess(_, change) {
      updateCachedFollows(queryClient, change);
      for (const queryKey of [queryKeys.profile, queryKeys.feed, queryKeys.twins]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    onError(error, { user: { nickname }, isFollowing }) {
      const titleKey = isFollowing ? 'follow.followFailed' : 'follow.unfollowFailed';
      showErrorToast(t(titleKey, { nickname }), error);
    },
  });
}
