import { createFakeFileSystem } from '../../../../dev/fakes/fakeFileSystem';
import { createPlaylist, createSong } from '../../../../dev/testing/factories';
import { createTestApi, createTestStorage } from '../../../../dev/testing/testServices';
import { loadSyncedContent } from '../../../sync';
import { createDownloadsService } from '../downloadsService';

const song = createSong({ title: 'Listed' });
const otherSong = createSong({ title: 'Unlisted' });
const playlist = createPlaylist([song]);

let fileSystem;
let device;

async function startDevice() {
  const storage = createTestStorage(fileSystem);
  const content = await loadSyncedContent(createTestApi(), storage);
  const downloads = await createDownloadsService(storage.documents, content, jest.fn());
  await downloads.startMirroring();
  return { ...content, downloads };
}

/** Restarts the app with an empty cache and no connection. */
async function getOfflineTitles() {
  await new Promise(resolve => setTimeout(resolve, 0));
  await fileSystem.deletePath(`${fileSystem.cachesDirectory}/users`);
  const { collections } = await startDevice();
  return [...collections.songs.store.getState().items.values()].map(item => item.title);
}

beforeEach(async () => {
  fileSystem = createFakeFileSystem();
  device = await startDevice();
  await device.replicas.songs.restoreItems([song, otherSong]);
  await device.replicas.playlists.restoreItems([playlist]);
  await device.downloads.addDownload({ entityType: 'playlist', entityId: playlist.id });
});

it('keeps the songs of a downloaded playlist without the cache', async () => {
  expect(await getOfflineTitles()).toEqual(['Listed']);
});

it('follows a synced edit of a song', async () => {
  await device.replicas.songs.applyWriteResult(song, createSong({ id: song.id, title: 'Edited' }));

  expect(await getOfflineTitles()).toEqual(['Edited']);
});

it('includes a song that was added to the playlist offline', async () => {
  const { sections } = createPlaylist([song, otherSong]);

  await device.collections.playlists.update({ ...playlist, sections });

  expect(await getOfflineTitles()).toEqual(['Listed', 'Unlisted']);
});

it('keeps a separately downloaded song when the playlist download is removed', async () => {
  await device.downloads.addDownload({ entityType: 'song', entityId: song.id });

  await device.downloads.removeDownload(playlist.id);

  expect(await getOfflineTitles()).toEqual(['Listed']);
});

it('removes the downloads of a band that the user has left', async () => {
  await device.replicas.songs.retainBands([]);
  await device.replicas.playlists.retainBands([]);

  expect(await getOfflineTitles()).toEqual([]);
  expect(device.downloads.store.getState().entries).toEqual([]);
});

it('does not list a download that could not be stored', async () => {
  fileSystem.setDiskFull(true);

  await expect(
    device.downloads.addDownload({ entityType: 'song', entityId: song.id }),
  ).rejects.toThrow();

  expect(device.downloads.store.getState().entries).toHaveLength(1);
});
