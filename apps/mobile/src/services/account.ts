import { api } from './api';
import type { MutationQueue } from './mutationQueue';
import { endSession, getSession, getUserId } from './session';

/** Works offline. The user's unsent mutations stay in storage until that user signs in again. */
export async function signOut(): Promise<void> {
  const refreshToken = getSession()?.refreshToken;
  await endSession('signedOut');
  if (refreshToken !== undefined) {
    // A token that cannot be revoked now is no longer on the phone, and expires by itself.
    api.post('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
  }
}

/** Removes the session and the queue from the phone only after the server has accepted. */
export async function deleteAccount(mutationQueue: MutationQueue): Promise<void> {
  const userId = getUserId();
  await api.delete('/me');
  await endSession('signedOut');
  if (userId !== null) {
    await mutationQueue.discard(userId);
  }
}
