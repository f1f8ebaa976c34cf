import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../services/api';
import type { Account, AccountUpdate } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { saveAccount } from '../services/session';

const PROFILE_DEPENDENT_KEYS = [queryKeys.profile, queryKeys.feed, queryKeys.restaurantPosts];

/** Sends PATCH /me and updates `useAuth().account`. */
export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: AccountUpdate) => api.patch('/me', { body: update }),
    async onSuccess(account, update) {
      // A GET /me that started before the update would restore the old values.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      await saveAccount(account);
      if (update.nickname !== undefined || update.avatarUrl !== undefined) {
        for (const queryKey of PROFILE_DEPENDENT_KEYS) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }
    },
  });
}
