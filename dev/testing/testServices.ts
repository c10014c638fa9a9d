import { type ApiClient, createApiClient, createTransport } from '../../src/api';
import type { FileSystem } from '../../src/platform';
import { createUserStorage, type UserStorage } from '../../src/storage';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { USER_ID } from './factories';

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** Call `mockHttp` first. */
export function createTestApi(): ApiClient {
  return createApiClient({
    sendRequest: createTransport(''),
    initialTokens: TOKENS,
    onTokensChange: () => undefined,
    onExpiry: () => undefined,
  });
}

export function createTestStorage(fileSystem: FileSystem = createFakeFileSystem()): UserStorage {
  return createUserStorage({ fileSystem, userId: USER_ID, onWriteError: () => undefined });
}
