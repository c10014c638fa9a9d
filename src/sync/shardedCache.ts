import type { DocumentStore } from '../storage';

// Items are spread over 16 documents by the first hexadecimal digit of their id, so that one
// change rewrites a sixteenth of a large band. The manifest is written last: after a kill its
// revision is at most too low, and pulling a change twice is harmless.

export interface Snapshot<Item> {
  /** Every change up to this revision is in `items`. */
  revision: number;
  items: Map<string, Item>;
}

interface Manifest {
  revision: number;
  shardKeys: string[];
}

export interface ShardedCache<Item> {
  /** Resolves with null if any part is missing or unreadable. */
  read(): Promise<Snapshot<Item> | null>;
  markChanged(id: string): void;
  /** Writes the changed shards. After a failure they stay marked for the next call. */
  write(snapshot: Snapshot<Item>): Promise<void>;
}

const getShardKey = (id: string): string => id.charAt(0);

export function createShardedCache<Item extends { id: string }>(
  cache: DocumentStore,
  name: string,
): ShardedCache<Item> {
  const changedShardKeys = new Set<string>();

  async function readSnapshot(): Promise<Snapshot<Item> | null> {
    const manifest = await cache.read<Manifest>(`${name}/manifest`);
    if (!manifest) {
      return null;
    }
    const items = new Map<string, Item>();
    for (const shardKey of manifest.shardKeys) {
      const shard = await cache.read<Item[]>(`${name}/${shardKey}`);
      if (!shard) {
        return null;
      }
      shard.forEach(item => items.set(item.id, item));
    }
    return { revision: manifest.revision, items };
  }

  async function readOrDiscard(): Promise<Snapshot<Item> | null> {
    const snapshot = await readSnapshot().catch(() => null);
    if (!snapshot) {
      // Otherwise the old manifest would vouch for shards that a new pull has only partly filled.
      await cache.delete(name).catch(() => undefined);
    }
    return snapshot;
  }

  async function writeSnapshot({ revision, items }: Snapshot<Item>): Promise<void> {
    const shards = new Map<string, Item[]>();
    for (const item of items.values()) {
      const shardKey = getShardKey(item.id);
      const shard = shards.get(shardKey) ?? [];
      shard.push(item);
      shards.set(shardKey, shard);
    }
    for (const shardKey of changedShardKeys) {
      await cache.write(`${name}/${shardKey}`, shards.get(shardKey) ?? []);
    }
    await cache.write(`${name}/manifest`, { revision, shardKeys: [...shards.keys()] });
    changedShardKeys.clear();
  }

  return {
    read: readOrDiscard,
    markChanged: id => changedShardKeys.add(getShardKey(id)),
    write: snapshot => writeSnapshot(snapshot).catch(() => undefined),
  };
}
