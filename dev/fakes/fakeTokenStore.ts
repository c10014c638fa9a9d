import type { Tokens, TokenStore } from '../../src/platform';

export interface FakeTokenStoreOptions {
  initialTokens?: Tokens | null;
  /** Awaited after each change. */
  onChange?: (tokens: Tokens | null) => Promise<void> | void;
}

export interface FakeTokenStore extends TokenStore {
  /** While false, every call rejects, as the keychain does before the phone's first unlock. */
  setAvailable(isAvailable: boolean): void;
}

export function createFakeTokenStore(options: FakeTokenStoreOptions = {}): FakeTokenStore {
  let storedTokens = options.initialTokens ?? null;
  let isAvailable = true;

  function assertAvailable(): void {
    if (!isAvailable) throw new Error('The token store is unavailable: isAvailable=false');
  }

  async function setTokens(tokens: Tokens | null): Promise<void> {
    assertAvailable();
    storedTokens = tokens;
    await options.onChange?.(tokens);
  }

  return {
    async readTokens() {
      assertAvailable();
      return storedTokens;
    },
    writeTokens: setTokens,
    clearTokens: () => setTokens(null),
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
