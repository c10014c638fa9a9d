import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createUserStorage } from '../userStorage';

let fileSystem;
const onWriteError = jest.fn();
const openStorage = (userId = 'anna') => createUserStorage({ fileSystem, userId, onWriteError });

beforeEach(() => {
  fileSystem = createFakeFileSystem();
});

it('restores the last state of a persisted store', async () => {
  const storage = openStorage();
  const store = await storage.loadPersistedStore('preferences', { capo: 0 });
  store.setState({ capo: 1 });
  store.setState({ capo: 2 });
  await storage.close();

  const restoredStore = await openStorage().loadPersistedStore('preferences', { capo: 0 });

  expect(restoredStore.getState()).toEqual({ capo: 2 });
});

it('reports a failed write of a persisted store', async () => {
  const storage = openStorage();
  const store = await storage.loadPersistedStore('preferences', { capo: 0 });
  fileSystem.setDiskFull(true);

  store.setState({ capo: 1 });
  await storage.close();

  expect(onWriteError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'storage_write_failed' }),
  );
});

it('separates the documents of two users', async () => {
  await openStorage('anna').documents.write('notes', ['private']);

  expect(await openStorage('boris').documents.read('notes')).toBeNull();
});

it('leaves no file after erase, even if a write arrives later', async () => {
  const storage = openStorage();
  await storage.documents.write('notes', []);
  await storage.cache.write('songs', []);

  await storage.erase();

  await expect(storage.cache.write('songs', [])).rejects.toThrow('closed');
  expect(fileSystem.listFilePaths()).toEqual([]);
});
