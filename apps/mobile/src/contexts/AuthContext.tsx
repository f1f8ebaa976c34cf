import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { navigationRef } from '../navigation/navigationRef';
import { api } from '../services/api';
import { hasErrorCode } from '../services/apiError';
import type { Account } from '../services/apiTypes';
import { queryKeys } from '../services/queryKeys';
import { getSession, saveAccount, sessionStore } from '../services/session';

export interface Auth {
  /** Null for a guest. Available offline. */
  account: Account | null;
  isSignedIn: boolean;
  /**
   * Runs `action` now if the user is signed in and has accepted the community rules. Otherwise
   * opens sign-in, and runs `action` after it succeeds.
   */
  requireSignIn(action?: () => void): void;
  /** Closes the sign-in flow and runs the action that `requireSignIn` deferred. */
  completeSignIn(): void;
}

const AuthContext = createContext<Auth | null>(null);

async function fetchAccount({ signal }: { signal: AbortSignal }): Promise<Account> {
  const account = await api.get('/me', { signal });
  await saveAccount(account);
  return account;
}

export function AuthProvider({ children }: { children: ReactNode }): ReactElement {
  const account = useStore(sessionStore, (state) => state.session?.account ?? null);
  const endReason = useStore(sessionStore, (state) => state.endReason);
  const queryClient = useQueryClient();
  const deferredAction = useRef<(() => void) | undefined>(undefined);

  // Picks up changes made elsewhere, such as a granted role or an edit on another phone.
  useQuery({ queryKey: queryKeys.account, queryFn: fetchAccount, enabled: account !== null });

  const requireSignIn = useCallback((action?: () => void) => {
    const session = getSession();
    if (session?.account.hasAcceptedRules) {
      action?.();
      return;
    }
    deferredAction.current = action;
    navigationRef.navigate(session === null ? 'SignIn' : 'Onboarding');
  }, []);

  const completeSignIn = useCallback(() => {
    const action = deferredAction.current;
    deferredAction.current = undefined;
    navigationRef.goBack();
    action?.();
  }, []);

  useEffect(() => {
    if ((endReason === 'expired' || endReason === 'suspended') && navigationRef.isReady()) {
      requireSignIn();
    }
  }, [endReason, requireSignIn]);

  // A user who closed sign-in after an expiry is still on a screen that writes without asking.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const error =
          event.type === 'updated' && event.action.type === 'error' && event.action.error;
        if (
          hasErrorCode(error, 'unauthenticated') &&
          getSession() === null &&
          navigationRef.isReady()
        ) {
          requireSignIn();
        }
      }),
    [queryClient, requireSignIn],
  );

  const auth = useMemo(
    () => ({ account, isSignedIn: account !== null, requireSignIn, completeSignIn }),
    [account, requireSignIn, completeSignIn],
  );
  return <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  const auth = useContext(AuthContext);
  if (auth === null) {
    throw new Error('useAuth requires a DataProviders ancestor');
  }
  return auth;
}
