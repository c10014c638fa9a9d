import type { Tokens } from '../platform';
import { hasErrorCode } from './ApiError';
import type { RequestConfig, SendRequest } from './transport';

/** Calls the API as one signed-in user. */
export interface ApiClient {
  request: SendRequest;
  getTokens(): Tokens;
  /** Replaces an access token that the server refused. Concurrent calls share one request. */
  refreshTokens(refusedAccessToken: string): Promise<void>;
}

interface ApiClientOptions {
  sendRequest: SendRequest;
  initialTokens: Tokens;
  onTokensChange: (tokens: Tokens) => void;
  /** Called only when the server refuses the refresh token, never after a network failure. */
  onExpiry: () => void;
}

export function createApiClient({
  sendRequest,
  initialTokens,
  onTokensChange,
  onExpiry,
}: ApiClientOptions): ApiClient {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function requestNewTokens(): Promise<void> {
    try {
      const data = { refreshToken: tokens.refreshToken };
      tokens = await sendRequest<Tokens>({ method: 'POST', url: '/auth/refresh', data });
      onTokensChange(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'not_authenticated')) {
        onExpiry();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshTokens(refusedAccessToken: string): Promise<void> {
    if (refusedAccessToken === tokens.accessToken) {
      pendingRefresh ??= requestNewTokens();
      await pendingRefresh;
    }
  }

  function sendWithToken<Body>(config: RequestConfig): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest<Body>({ ...config, headers });
  }

  async function sendWithRefresh<Body>(config: RequestConfig): Promise<Body> {
    const { accessToken } = tokens;
    try {
      return await sendWithToken<Body>(config);
    } catch (error) {
      if (!hasErrorCode(error, 'not_authenticated')) {
        throw error;
      }
      await refreshTokens(accessToken);
      return sendWithToken<Body>(config);
    }
  }

  return { request: sendWithRefresh, getTokens: () => tokens, refreshTokens };
}
