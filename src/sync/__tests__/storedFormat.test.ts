import { loadSyncedContent, pushEdits } from '..';
import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { USER_ID } from '../../../dev/testing/factories';
import { mockHttp } from '../../../dev/testing/mockHttp';
import { createTestApi, createTestStorage } from '../../../dev/testing/testServices';

// As release 0.1.0 writes it. A later format needs a migration, not a change to this value.
const VERSION_1_QUEUE = {
  formatVersion: 1,
  data: {
    edits: [
      {
        entityType: 'songs',
        entity: { id: 'song-1', bandId: 'band-1', title: 'Ráno', versionId: 'version-2' },
        baseVersionId: 'version-1',
        isDeletion: false,
        rejectionCode: null,
      },
    ],
    conflicts: [],
  },
};

it('sends an edit that was queued in format version 1', async () => {
  const http = mockHttp({
    'PUT /songs/song-1': ({ body }) => ({ body: { item: body, conflict: null } }),
  });
  const fileSystem = createFakeFileSystem();
  const directory = `/documents/users/${USER_ID}/syncQueue`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeFile(`${directory}/1.json`, JSON.stringify(VERSION_1_QUEUE));
  const api = createTestApi();
  const { queue, replicas } = await loadSyncedContent(api, createTestStorage(fileSystem));

  await pushEdits(api, queue, replicas);

  expect(http.requests).toMatchObject([{ body: { title: 'Ráno', baseVersionId: 'version-1' } }]);
});
