import { useStore } from 'zustand';

import { sessionStore } from '../services/session';

/**
 * A `navigationKey` that changes when another user signs in after a session has expired. The
 * navigators then discard the previous user's screens, with their drafts and unsent answers.
 */
export function useUserNavigationKey(): string {
  return String(useStore(sessionStore, (state) => state.userChangeCount));
}
