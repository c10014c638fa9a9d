import type { EntityType, PendingEdit, SyncQueueState } from '../src/sync';
import { type Account, type Band, expect, requestJson, test } from './support';
import {
  type BandEntity,
  getEntityName,
  listEntities,
  type SavedEdit,
  sortEntities,
} from './support/syncEdits';
import { runSimulation } from './support/syncSimulation';

const SEEDS = [1, 2, 3];
const ACTION_COUNT = 120;

async function fetchEntities(account: Account, band: Band, entityType: EntityType) {
  const path = `/${entityType}?bandId=${band.id}`;
  return sortEntities((await requestJson<{ items: BandEntity[] }>(account, 'GET', path)).items);
}

/** Returns the edits that the app lists as rejected, or as the losing side of a conflict. */
function listUnappliedEdits({ edits, conflicts }: SyncQueueState): PendingEdit[] {
  return [
    ...edits.filter(edit => edit.rejectionCode !== null),
    ...conflicts.filter(notice => notice.winner === 'stored').map(notice => notice.edit),
  ];
}

/** Returns the edits that are not in effect, were not replaced knowingly, and have no notice. */
function findDroppedEdits(
  savedEdits: SavedEdit[],
  entities: BandEntity[],
  queues: SyncQueueState[],
) {
  const unappliedEdits = queues.flatMap(listUnappliedEdits);
  const retainedVersions = [
    ...entities,
    ...unappliedEdits.filter(edit => !edit.isDeletion).map(edit => edit.entity),
    ...queues.flatMap(queue => queue.conflicts).flatMap(notice => notice.overwritten ?? []),
  ] as BandEntity[];
  const retainedNames = retainedVersions.map(getEntityName);
  const replacedNames = savedEdits.map(edit => edit.baseName);
  const isDeletionDropped = (entityId: string) =>
    entities.some(entity => entity.id === entityId) &&
    !unappliedEdits.some(edit => edit.isDeletion && edit.entity.id === entityId);

  return savedEdits.filter(({ entityId, name }) =>
    name === null
      ? isDeletionDropped(entityId)
      : !retainedNames.includes(name) && !replacedNames.includes(name),
  );
}

for (const seed of SEEDS) {
  test(`three devices converge and drop no edit without notice, seed=${seed}`, async ({
    account,
    band,
  }) => {
    const options = { seed, actionCount: ACTION_COUNT };
    const { clients, savedEdits } = await runSimulation(account, band, options);
    const devices = clients.map(client => client.device);

    // The first round sends every queue, and the second pulls what the other devices sent.
    for (const device of [...devices, ...devices]) expect(await device.runSync()).toBeNull();

    const songs = await fetchEntities(account, band, 'songs');
    const playlists = await fetchEntities(account, band, 'playlists');
    for (const { content } of devices) {
      expect(listEntities(content.collections.songs)).toEqual(songs);
      expect(listEntities(content.collections.playlists)).toEqual(playlists);
    }
    const queues = devices.map(device => device.content.queue.store.getState());
    expect(findDroppedEdits(savedEdits, [...songs, ...playlists], queues)).toEqual([]);
    expect(
      queues.flatMap(queue => queue.conflicts),
      'the seed causes conflicts',
    ).not.toEqual([]);
  });
}
