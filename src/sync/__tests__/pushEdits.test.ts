import { createBandReplica, createCollection, loadSyncQueue, pushEdits } from '..';
import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createSong } from '../../../dev/testing/factories';
import { createErrorResponse, mockHttp } from '../../../dev/testing/mockHttp';
import { createTestApi, createTestStorage } from '../../../dev/testing/testServices';

const song = createSong({ title: 'Original' });
const UPDATE_ROUTE = `PUT /songs/${song.id}`;
const acceptUpdate = ({ body }) => ({ body: { item: body, conflict: null } });
const acceptCreation = ({ body }) => ({ status: 201, body });

let fileSystem;
let http;

async function startDevice() {
  const api = createTestApi();
  const storage = createTestStorage(fileSystem);
  const queue = await loadSyncQueue(storage.documents);
  const replica = createBandReplica('songs', api, storage.cache);
  const songs = createCollection('songs', replica, queue);
  return {
    songs,
    queue,
    pushEdits: () => pushEdits(api, queue, { songs: replica }),
    getEdits: () => queue.store.getState().edits,
    getTitle: () => songs.store.getState().items.get(song.id)?.title,
  };
}

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  http = mockHttp();
});

it('shows an edit before it is sent', async () => {
  const device = await startDevice();

  await device.songs.update({ ...song, title: 'Edited' });

  expect(device.getTitle()).toBe('Edited');
});

it('keeps an edit across a restart', async () => {
  await (await startDevice()).songs.update({ ...song, title: 'Edited' });

  const restartedDevice = await startDevice();

  expect(restartedDevice.getTitle()).toBe('Edited');
});

it('moves an accepted edit from the queue to the replica', async () => {
  http.routes[UPDATE_ROUTE] = acceptUpdate;
  const device = await startDevice();
  await device.songs.update({ ...song, title: 'Edited' });

  await device.pushEdits();

  expect(device.getEdits()).toEqual([]);
  expect(device.getTitle()).toBe('Edited');
});

it.each([
  ['a timeout', 'timeout'],
  ['a network error', 'networkError'],
  ['a server error', createErrorResponse(500, 'internal_error')],
])('leaves the queue intact after %s', async (_, response) => {
  http.routes[UPDATE_ROUTE] = response;
  const device = await startDevice();
  await device.songs.update(song);
  const expectedEdits = device.getEdits();

  await expect(device.pushEdits()).rejects.toThrow();

  expect(device.getEdits()).toEqual(expectedEdits);
});

it('repeats the same request after a lost response', async () => {
  http.routes[UPDATE_ROUTE] = jest.fn(acceptUpdate).mockReturnValueOnce('timeout');
  const device = await startDevice();
  await device.songs.update(song);

  await device.pushEdits();

  expect(http.requests[1]).toEqual(http.requests[0]);
});

it('bases an edit made during a request on the version in flight', async () => {
  const device = await startDevice();
  const firstVersion = await device.songs.update({ ...song, title: 'First' });
  http.routes[UPDATE_ROUTE] = jest.fn(acceptUpdate).mockImplementationOnce(async request => {
    await device.songs.update({ ...firstVersion, title: 'Second' });
    return acceptUpdate(request);
  });

  await device.pushEdits();

  expect(http.requests[1].body).toMatchObject({
    title: 'Second',
    baseVersionId: firstVersion.versionId,
  });
});

it('keeps a rejected edit and sends the ones after it', async () => {
  http.routes[UPDATE_ROUTE] = createErrorResponse(403, 'forbidden');
  http.routes['POST /songs'] = acceptCreation;
  const device = await startDevice();
  await device.songs.update(song);
  await device.songs.create(createSong());

  await device.pushEdits();

  expect(device.getEdits()).toMatchObject([
    { entity: { id: song.id }, rejectionCode: 'forbidden' },
  ]);
});

it('keeps an edit to a song that was deleted elsewhere', async () => {
  http.routes[UPDATE_ROUTE] = createErrorResponse(404, 'not_found');
  const device = await startDevice();
  await device.songs.update({ ...song, title: 'Edited' });

  await device.pushEdits();

  expect(device.getEdits()).toMatchObject([
    { entity: { title: 'Edited' }, rejectionCode: 'not_found' },
  ]);
});

it('sends the correction of a rejected creation as a creation', async () => {
  http.routes['POST /songs'] = createErrorResponse(422, 'validation_failed');
  const device = await startDevice();
  const newSong = await device.songs.create(createSong());
  await device.pushEdits();

  await device.songs.update({ ...newSong, title: 'Corrected' });

  expect(device.getEdits()).toMatchObject([{ baseVersionId: null, rejectionCode: null }]);
});

it('refuses an edit that cannot be stored', async () => {
  const device = await startDevice();
  fileSystem.setDiskFull(true);

  await expect(device.songs.update(song)).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(device.getEdits()).toEqual([]);
});

it('drains the queue when the disk is full', async () => {
  http.routes['POST /songs'] = acceptCreation;
  const device = await startDevice();
  await device.songs.create(createSong());
  await device.songs.create(createSong());
  fileSystem.setDiskFull(true);

  await device.pushEdits();

  expect(device.getEdits()).toEqual([]);
});

it('reports one conflict for several losing edits of a song', async () => {
  http.routes[UPDATE_ROUTE] = {
    body: { item: song, conflict: { winner: 'stored', overwritten: null } },
  };
  const device = await startDevice();
  const firstVersion = await device.songs.update({ ...song, title: 'First' });
  await device.songs.update({ ...firstVersion, title: 'Second' });

  await device.pushEdits();

  expect(device.queue.store.getState().conflicts).toMatchObject([
    { edit: { entity: { title: 'Second' } } },
  ]);
});

it('sends a creation as an update if the server holds another version of it', async () => {
  const device = await startDevice();
  const newSong = await device.songs.create(createSong({ title: 'Corrected' }));
  http.routes['POST /songs'] = { status: 201, body: createSong({ id: newSong.id }) };
  http.routes[`PUT /songs/${newSong.id}`] = acceptUpdate;

  await device.pushEdits();

  expect(device.songs.store.getState().items.get(newSong.id).title).toBe('Corrected');
});
