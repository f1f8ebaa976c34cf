import type { AxiosRequestConfig } from 'axios';
import { ApiError, hasErrorCode, isClientError } from './apiError';
import type { TokenPair } from './apiTypes';
import { sendRequest } from './httpClient';
import { endSession, getSession, getUserId, saveSession, type Session } from './session';

/** The refreshes in flight by refresh token, so that parallel 401s share one. */
const pendingRefreshes = new Map<string, Promise<void>>();

/** Ends the session only if the server rejects the token; any other failure is transient. */
async function exchangeRefreshToken(refreshToken: string): Promise<void> {
  try {
    const tokens = await sendRequest<TokenPair>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    const session = getSession();
    if (session?.refreshToken === refreshToken) {
      await saveSession({ ...session, ...tokens });
    }
  } catch (error) {
    if (!isClientError(error)) {
      throw error;
    }
    if (!hasErrorCode(error, 'unauthenticated', 'account_suspended')) {
      // Callers must not mistake this 4xx for a rejection of their own request.
      throw new ApiError('unavailable', 503, `POST /auth/refresh returned ${error.status}`);
    }
    if (getSession()?.refreshToken === refreshToken) {
      await endSession(error.code === 'account_suspended' ? 'suspended' : 'expired');
    }
  }
}

function refreshTokens(refreshToken: string): Promise<void> {
  let refresh = pendingRefreshes.get(refreshToken);
  if (refresh === undefined) {
    refresh = exchangeRefreshToken(refreshToken).finally(() =>
      pendingRefreshes.delete(refreshToken),
    );
    pendingRefreshes.set(refreshToken, refresh);
  }
  return refresh;
}

async function sendWithSession<Body>(config: AxiosRequestConfig, session: Session): Promise<Body> {
  const headers = { ...config.headers, Authorization: `Bearer ${session.accessToken}` };
  try {
    return await sendRequest<Body>({ ...config, headers });
  } catch (error) {
    if (hasErrorCode(error, 'account_suspended') && getUserId() === session.account.id) {
      await endSession('suspended');
    }
    throw error;
  }
}

/**
 * Sends a request as the signed-in user, or without a token for a guest. After a 401 it refreshes
 * the tokens and retries once. It never retries as a different user.
 */
export async function sendAuthenticatedRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const session = getSession();
  if (session === null) {
    return sendRequest<Body>(config);
  }
  try {
    return await sendWithSession<Body>(config, session);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) {
      throw error;
    }
    // A different access token means that a refresh finished while this request was in flight.
    if (getSession()?.accessToken === session.accessToken) {
      await refreshTokens(session.refreshToken);
    }
    const refreshedSession = getSession();
    if (refreshedSession?.account.id !== session.account.id) {
      throw error;
    }
    return sendWithSession<Body>(config, refreshedSession);
  }
}
