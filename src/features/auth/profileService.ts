import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiClient, User } from '../../api';
import type { UserStorage } from '../../storage';

export type UserSettings = Pick<
  User,
  'displayName' | 'language' | 'notation' | 'textSize' | 'theme'
>;

export interface ProfileState {
  /** Includes `pendingChanges`. */
  user: User;
  pendingChanges: Partial<UserSettings> | null;
}

export interface ProfileService {
  store: StoreApi<ProfileState>;
  /** Applies at once. The next sync sends it to the server. */
  updateSettings(changes: Partial<UserSettings>): void;
  pushSettings(): Promise<void>;
  /** Ignored while a change on this device has not been sent. */
  applyServerUser(serverUser: User): void;
}

const DOCUMENT_NAME = 'profile';
const PROFILE_URL = '/users/me';

export async function createProfileService(
  api: ApiClient,
  storage: UserStorage,
): Promise<ProfileService> {
  const storedState = await storage.documents.read<ProfileState>(DOCUMENT_NAME);
  const initialState = storedState ?? {
    user: await api.request<User>({ url: PROFILE_URL }),
    pendingChanges: null,
  };
  if (!storedState) {
    await storage.documents.write(DOCUMENT_NAME, initialState);
  }
  const store = await storage.loadPersistedStore(DOCUMENT_NAME, initialState);

  function updateSettings(changes: Partial<UserSettings>): void {
    store.setState(({ user, pendingChanges }) => ({
      user: { ...user, ...changes },
      pendingChanges: { ...pendingChanges, ...changes },
    }));
  }

  async function pushSettings(): Promise<void> {
    const sentChanges = store.getState().pendingChanges;
    if (!sentChanges) {
      return;
    }
    const user = await api.request<User>({ method: 'PATCH', url: PROFILE_URL, data: sentChanges });
    if (store.getState().pendingChanges === sentChanges) {
      store.setState({ user, pendingChanges: null });
    }
  }

  function applyServerUser(serverUser: User): void {
    const { user, pendingChanges } = store.getState();
    if (!pendingChanges && !shallow(user, serverUser)) {
      store.setState({ user: serverUser });
    }
  }

  return { store, updateSettings, pushSettings, applyServerUser };
}
