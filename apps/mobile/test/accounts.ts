import type { Account } from '../src/services/apiTypes';
import { saveSession } from '../src/services/session';

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'diner@example.com',
    nickname: 'Diner',
    role: 'diner',
    defaultRangeM: 800,
    shouldPostByDefault: true,
    hasAcceptedRules: true,
    ...overrides,
  };
}

/** Stores a session, which the app restores on its next render. */
export function storeSession(account: Account): Promise<void> {
  return saveSession({ accessToken: 'access-token', refreshToken: 'refresh-token', account });
}
