import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../utils/taskQueue';
import type { DocumentStore } from './documentStore';

/** Returns the changed fields, or `state` itself to change nothing. */
export type StateUpdate<State> = (state: State) => Partial<State>;

/** A store whose state changes only after the change has been written to disk. */
export interface DurableStore<State> {
  store: StoreApi<State>;
  /** If the write fails, it rejects and leaves the state unchanged. */
  commit(update: StateUpdate<State>): Promise<void>;
  /** Changes the state even if the write fails. */
  commitBestEffort(update: StateUpdate<State>): Promise<void>;
}

export async function loadDurableStore<State extends object>(
  documents: DocumentStore,
  name: string,
  initialState: State,
): Promise<DurableStore<State>> {
  const storedState = await documents.read<State>(name);
  const store = createStore<State>(() => ({ ...initialState, ...storedState }));
  const enqueueTask = createTaskQueue();
  const writeState = (state: State): Promise<void> => documents.write(name, state);

  function applyUpdate(update: StateUpdate<State>, saveState: typeof writeState): Promise<void> {
    return enqueueTask(async () => {
      const state = store.getState();
      const changes = update(state);
      if (changes !== state) {
        await saveState({ ...state, ...changes });
        store.setState(changes);
      }
    });
  }

  return {
    store,
    commit: update => applyUpdate(update, writeState),
    commitBestEffort: update =>
      applyUpdate(update, state => writeState(state).catch(() => undefined)),
  };
}
