import { createBandReplica } from '..';
import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { BAND_ID, createSong } from '../../../dev/testing/factories';
import { mockHttp } from '../../../dev/testing/mockHttp';
import { createTestApi, createTestStorage } from '../../../dev/testing/testServices';

const firstSong = createSong({ id: 'a1' });
const secondSong = createSong({ id: 'b2' });

let fileSystem;
let http;
let pagesByRevision;

const createPage = page => ({ body: { items: [], deletedIds: [], hasMore: false, ...page } });
const createReplica = () =>
  createBandReplica('songs', createTestApi(), createTestStorage(fileSystem).cache);
const getIds = replica => [...replica.store.getState().items.keys()].sort();

beforeEach(() => {
  fileSystem = createFakeFileSystem();
  pagesByRevision = [
    createPage({ items: [firstSong], revision: 1, hasMore: true }),
    createPage({ items: [secondSong], revision: 2 }),
    createPage({ deletedIds: [firstSong.id], revision: 3 }),
  ];
  http = mockHttp({ 'GET /songs': ({ params }) => pagesByRevision[params.sinceRevision] });
});

it('pulls every page', async () => {
  const replica = createReplica();

  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  expect(getIds(replica)).toEqual(['a1', 'b2']);
});

it('applies a tombstone', async () => {
  const replica = createReplica();
  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  await replica.pullChanges(BAND_ID, { serverRevision: 3 });

  expect(getIds(replica)).toEqual(['b2']);
});

it('sends no request when the cache has the server revision', async () => {
  await createReplica().pullChanges(BAND_ID, { serverRevision: 2 });
  http.requests.length = 0;
  const replica = createReplica();

  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  expect(http.requests).toEqual([]);
  expect(getIds(replica)).toEqual(['a1', 'b2']);
});

it('resumes an interrupted pull after the last received page', async () => {
  const [secondPage] = pagesByRevision.splice(1, 1, 'networkError');
  await expect(createReplica().pullChanges(BAND_ID, { serverRevision: 2 })).rejects.toThrow();
  pagesByRevision[1] = secondPage;
  http.requests.length = 0;

  await createReplica().pullChanges(BAND_ID, { serverRevision: 2 });

  expect(http.requests.map(request => request.params.sinceRevision)).toEqual([1]);
});

it.each([
  ['deleted', path => fileSystem.deletePath(path)],
  ['corrupt', path => fileSystem.writeFile(path, '{')],
])('pulls everything again if a cache file is %s', async (_, damageFile) => {
  await createReplica().pullChanges(BAND_ID, { serverRevision: 2 });
  await damageFile(fileSystem.listFilePaths()[0]);
  const replica = createReplica();

  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  expect(getIds(replica)).toEqual(['a1', 'b2']);
});

it('pulls when the disk is full', async () => {
  fileSystem.setDiskFull(true);
  const replica = createReplica();

  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  expect(getIds(replica)).toEqual(['a1', 'b2']);
});

it('removes a band that is not retained from memory and disk', async () => {
  const replica = createReplica();
  await replica.pullChanges(BAND_ID, { serverRevision: 2 });

  await replica.retainBands([]);

  expect(getIds(replica)).toEqual([]);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

it('restores a downloaded song when the cache is empty', async () => {
  const replica = createReplica();

  await replica.restoreItems([firstSong]);

  expect(getIds(replica)).toEqual(['a1']);
});

it('does not restore a song whose deletion the cache has seen', async () => {
  const replica = createReplica();
  await replica.pullChanges(BAND_ID, { serverRevision: 2 });
  await replica.pullChanges(BAND_ID, { serverRevision: 3 });

  await replica.restoreItems([firstSong]);

  expect(getIds(replica)).toEqual(['b2']);
});

it('stops between pages when asked to pause', async () => {
  const replica = createReplica();

  await replica.pullChanges(null, { shouldPause: () => true });

  expect(getIds(replica)).toEqual(['a1']);
});

it('drops a song that the server lost in a restore from backup', async () => {
  const replica = createReplica();
  await replica.pullChanges(BAND_ID, { serverRevision: 2 });
  pagesByRevision[2] = createPage({
    items: [{ ...firstSong, revision: 101 }],
    revision: 101,
    minRevision: 100,
  });

  await replica.pullChanges(BAND_ID, { serverRevision: 101 });

  expect(getIds(replica)).toEqual(['a1']);
});
