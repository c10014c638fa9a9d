import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTransport, type User } from '../api';
import { showToast } from '../components';
import { type AuthService, createAuthService } from '../features/auth';
import { createI18n, getLanguageForLocale, translateError } from '../i18n';
import type { Platform } from '../platform';
import { createDocumentStore } from '../storage';
import { coalesceCalls } from '../utils/taskQueue';
import { createUserServices, type UserServices } from './createUserServices';

export type AppPhase =
  | { name: 'starting' }
  | { name: 'failed'; error: unknown }
  | { name: 'signedOut' }
  | { name: 'signedIn'; userServices: UserServices };

interface AppState {
  phase: AppPhase;
  theme: User['theme'];
}

/** The services that exist whether or not a user is signed in. */
export interface AppServices {
  store: StoreApi<AppState>;
  auth: AuthService;
  i18n: I18n;
  /** Restores the stored session. Never rejects: a failure becomes the `failed` phase. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createAppServices(platform: Platform): AppServices {
  const { fileSystem, tokenStore } = platform;
  const store = createStore<AppState>(() => ({ phase: { name: 'starting' }, theme: 'system' }));
  const i18n = createI18n(getLanguageForLocale(platform.locale));
  const auth = createAuthService({
    sendRequest: createTransport(platform.apiUrl),
    tokenStore,
    deviceDocuments: createDocumentStore(fileSystem, `${fileSystem.documentsDirectory}/device`),
  });

  const setPhase = (phase: AppPhase): void => store.setState({ phase });
  const setFailure = (error: unknown): void => setPhase({ name: 'failed', error });
  const showError = (error: unknown): void => showToast(translateError(i18n.t, error));

  function applyUserSettings({ user }: { user: User }): void {
    store.setState({ theme: user.theme });
    if (user.language !== i18n.language) {
      void i18n.changeLanguage(user.language);
    }
  }

  async function stopUserServices(): Promise<void> {
    const { phase } = store.getState();
    if (phase.name === 'signedIn') {
      store.setState({ phase: { name: 'starting' }, theme: 'system' });
      await phase.userServices.stop();
    }
  }

  const applySession = coalesceCalls(async () => {
    await stopUserServices();
    const { session } = auth.store.getState();
    if (!session) {
      return setPhase({ name: 'signedOut' });
    }
    setPhase({ name: 'starting' });
    const userServices = await createUserServices({
      platform,
      auth,
      session,
      t: i18n.t,
      onError: showError,
    });
    applyUserSettings(userServices.account.store.getState());
    userServices.account.store.subscribe(applyUserSettings);
    setPhase({ name: 'signedIn', userServices });
  });

  auth.store.subscribe(() => applySession().catch(setFailure));

  return {
    store,
    auth,
    i18n,
    start: () => auth.restoreSession().catch(setFailure),
    stop: stopUserServices,
  };
}
