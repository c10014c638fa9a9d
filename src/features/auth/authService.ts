import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ApiClient,
  createApiClient,
  hasErrorCode,
  type Schemas,
  type SendRequest,
  type User,
} from '../../api';
import type { Tokens, TokenStore } from '../../platform';
import type { DocumentStore } from '../../storage';

export interface AuthSession {
  userId: string;
  api: ApiClient;
}

export interface AuthState {
  session: AuthSession | null;
  /** True if the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

export interface AuthService {
  store: StoreApi<AuthState>;
  /** Resumes the stored session. Needs no connection unless the app's files were removed. */
  restoreSession(): Promise<void>;
  signIn(credentials: Schemas['LoginRequest']): Promise<void>;
  signUp(account: Schemas['SignupRequest']): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the password and signs in. */
  confirmPasswordReset(confirmation: Schemas['ResetConfirmation']): Promise<void>;
  signOut(): Promise<void>;
}

interface AuthServiceOptions {
  sendRequest: SendRequest;
  tokenStore: TokenStore;
  deviceDocuments: DocumentStore;
}

const USER_ID_DOCUMENT = 'signedInUserId';

export function createAuthService({
  sendRequest,
  tokenStore,
  deviceDocuments,
}: AuthServiceOptions): AuthService {
  const store = createStore<AuthState>(() => ({ session: null, hasExpired: false }));
  // A late response to the client of an earlier session must not change the current one.
  let currentApi: ApiClient | null = null;

  function createCurrentApi(initialTokens: Tokens): ApiClient {
    const api: ApiClient = createApiClient({
      sendRequest,
      initialTokens,
      onTokensChange: tokens => {
        if (api === currentApi) {
          // The stored refresh token stays valid if this write fails.
          tokenStore.writeTokens(tokens).catch(() => undefined);
        }
      },
      onExpiry: () => {
        if (api === currentApi) {
          void endSession({ hasExpired: true });
        }
      },
    });
    currentApi = api;
    return api;
  }

  async function fetchUserId(api: ApiClient): Promise<string> {
    const user = await api.request<User>({ url: '/users/me' });
    await deviceDocuments.write(USER_ID_DOCUMENT, user.id);
    return user.id;
  }

  async function endSession({ hasExpired }: Pick<AuthState, 'hasExpired'>): Promise<void> {
    currentApi = null;
    await Promise.allSettled([tokenStore.clearTokens(), deviceDocuments.delete(USER_ID_DOCUMENT)]);
    store.setState({ session: null, hasExpired });
  }

  async function restoreSession(): Promise<void> {
    const tokens = await tokenStore.readTokens();
    if (!tokens) {
      return store.setState({ session: null });
    }
    const api = createCurrentApi(tokens);
    try {
      const storedUserId = await deviceDocuments.read<string>(USER_ID_DOCUMENT);
      store.setState({ session: { api, userId: storedUserId ?? (await fetchUserId(api)) } });
    } catch (error) {
      if (!hasErrorCode(error, 'not_authenticated')) {
        throw error;
      }
    }
  }

  async function startSession(url: string, data: object): Promise<void> {
    const api = createCurrentApi(await sendRequest<Tokens>({ method: 'POST', url, data }));
    // The user id is stored before the tokens, so stored tokens never meet another user's id.
    const userId = await fetchUserId(api);
    await tokenStore.writeTokens(api.getTokens());
    store.setState({ session: { api, userId }, hasExpired: false });
  }

  /**
   * For a request that sets a password. If an earlier attempt succeeded but its response was
   * lost, the repeat fails with `repeatErrorCode` and the password already works.
   */
  async function startSessionOrSignIn(
    url: string,
    data: Schemas['LoginRequest'],
    repeatErrorCode: Schemas['ErrorCode'],
  ): Promise<void> {
    try {
      await startSession(url, data);
    } catch (error) {
      if (!hasErrorCode(error, repeatErrorCode)) {
        throw error;
      }
      const { email, password } = data;
      await startSession('/auth/login', { email, password }).catch(() => Promise.reject(error));
    }
  }

  async function signOut(): Promise<void> {
    const data = { refreshToken: currentApi?.getTokens().refreshToken };
    await endSession({ hasExpired: false });
    // Signing out works offline too; the refresh token, now deleted here, then expires unused.
    sendRequest({ method: 'POST', url: '/auth/logout', data }).catch(() => undefined);
  }

  return {
    store,
    restoreSession,
    signIn: credentials => startSession('/auth/login', credentials),
    signUp: account => startSessionOrSignIn('/auth/signup', account, 'email_taken'),
    requestPasswordReset: email =>
      sendRequest({ method: 'POST', url: '/auth/reset-request', data: { email } }),
    confirmPasswordReset: confirmation =>
      startSessionOrSignIn('/auth/reset-confirm', confirmation, 'invalid_reset_code'),
    signOut,
  };
}
