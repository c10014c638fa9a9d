import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createFakeTokenStore } from '../../../dev/fakes/fakeTokenStore';
import { createNativeTokenStore } from '../native/nativeTokenStore';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => mockItems.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockItems.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
}));

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

beforeEach(() => mockItems.clear());

describe.each([
  ['fake', createFakeTokenStore],
  ['native', createNativeTokenStore],
])('%s token store', (_name, createTokenStore) => {
  it('reads null before the first write', async () => {
    expect(await createTokenStore().readTokens()).toBeNull();
  });

  it('reads the tokens of the last write', async () => {
    const tokenStore = createTokenStore();
    await tokenStore.writeTokens({ accessToken: 'access-0', refreshToken: 'refresh-0' });
    await tokenStore.writeTokens(TOKENS);

    expect(await tokenStore.readTokens()).toEqual(TOKENS);
  });

  it('reads null after clearing', async () => {
    const tokenStore = createTokenStore();
    await tokenStore.writeTokens(TOKENS);
    await tokenStore.clearTokens();

    expect(await tokenStore.readTokens()).toBeNull();
  });

  it('resolves when clearing an empty store', async () => {
    await expect(createTokenStore().clearTokens()).resolves.toBeUndefined();
  });
});

describe('keychain', () => {
  it('keeps the tokens readable while the screen is locked', async () => {
    await createNativeTokenStore().writeTokens(TOKENS);

    expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects a failed read instead of reporting an empty store', async () => {
    jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

    await expect(createNativeTokenStore().readTokens()).rejects.toThrow('locked');
  });

  it('rejects a write that stored nothing', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(createNativeTokenStore().writeTokens(TOKENS)).rejects.toThrow('did not store');
  });
});
