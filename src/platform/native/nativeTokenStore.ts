import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Tokens, TokenStore } from '../tokenStore';

const SERVICE = 'app.kvinta.tokens';
const USERNAME = 'tokens';

/** Keeps both tokens in one keychain item, so that one write replaces the pair. */
export function createNativeTokenStore(): TokenStore {
  return {
    async readTokens() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
    },
    async writeTokens(tokens) {
      const result = await setGenericPassword(USERNAME, JSON.stringify(tokens), {
        service: SERVICE,
        // A sync must be able to read the tokens while the screen is locked, without a prompt.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store the item for service=${SERVICE}`);
    },
    async clearTokens() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
