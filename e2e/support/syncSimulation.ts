import { mock } from 'node:test';

import { createRandom, type Random } from '../../bench/support/random';
import type { User } from '../../src/api';
import { type Account, type Band, createMember, requestJson } from './api';
import {
  createNetworkError,
  type RequestInterceptor,
  startSyncDevice,
  type SyncDevice,
} from './syncDevice';
import { saveRandomEdit, type SavedEdit } from './syncEdits';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS];

interface Client {
  device: SyncDevice;
  clockOffsetMs: number;
  setRole(role: Band['role']): Promise<unknown>;
}

export interface Simulation {
  bandId: string;
  random: Random;
  clients: Client[];
  savedEdits: SavedEdit[];
}

type Action = (simulation: Simulation, client: Client) => Promise<unknown>;

const saveEdit: Action = async ({ bandId, random, savedEdits }, { device, clockOffsetMs }) => {
  const name = `Edit ${savedEdits.length}`;
  mock.timers.enable({ apis: ['Date'], now: Date.now() + clockOffsetMs });
  try {
    savedEdits.push(await saveRandomEdit(device.content, { bandId, name, random }));
  } finally {
    mock.timers.reset();
  }
};

function syncWithInterceptor(
  { random }: Simulation,
  { device }: Client,
  interceptRequest: RequestInterceptor,
): Promise<unknown> {
  return device.runSync({ interceptRequest, requestIndex: random.pickItem([0, 0, 0, 1, 2, 3]) });
}

const syncWithoutFault: Action = (_simulation, { device }) => device.runSync();

const syncWithFullDisk: Action = (_simulation, { device }) => device.runSync({ isDiskFull: true });

const syncWithDisconnection: Action = (simulation, client) =>
  syncWithInterceptor(simulation, client, () => Promise.reject(createNetworkError()));

const syncWithLostResponse: Action = (simulation, client) =>
  syncWithInterceptor(simulation, client, async sendRequest => {
    await Promise.allSettled([sendRequest()]);
    throw createNetworkError();
  });

const syncWithRepeatedRequest: Action = (simulation, client) =>
  syncWithInterceptor(simulation, client, sendRequest => sendRequest().then(sendRequest));

const syncWithEditInFlight: Action = (simulation, client) =>
  syncWithInterceptor(simulation, client, sendRequest =>
    sendRequest().finally(() => saveEdit(simulation, client)),
  );

const syncWhileDemoted: Action = async (_simulation, { device, setRole }) => {
  await setRole('member');
  await device.runSync();
  await setRole('leader');
};

const retryRejectedEdit: Action = async ({ random }, { device }) => {
  const { queue } = device.content;
  const rejectedEdits = queue.store.getState().edits.filter(edit => edit.rejectionCode !== null);
  if (rejectedEdits.length > 0) await queue.retryEdit(random.pickItem(rejectedEdits));
};

const restartApp: Action = async ({ random }, client) => {
  client.device = await client.device.restartApp({ isCacheDeleted: random.getInteger(0, 3) === 0 });
};

const killAppDuringSync: Action = async (simulation, client) => {
  await client.device.runSync({ fileChangeLimit: simulation.random.getInteger(1, 30) });
  await restartApp(simulation, client);
};

/** An action's frequency is proportional to its number of entries. */
const ACTIONS: Action[] = [
  ...Array<Action>(10).fill(saveEdit),
  ...Array<Action>(3).fill(syncWithLostResponse),
  syncWithoutFault,
  syncWithFullDisk,
  syncWithDisconnection,
  syncWithRepeatedRequest,
  syncWithEditInFlight,
  syncWhileDemoted,
  retryRejectedEdit,
  restartApp,
  killAppDuringSync,
];

async function createClient(admin: Account, band: Band, clockOffsetMs: number): Promise<Client> {
  const account = await createMember(admin, band, 'leader');
  const user = await requestJson<User>(account, 'GET', '/users/me');
  return {
    device: await startSyncDevice({ ...account, bandId: band.id }),
    clockOffsetMs,
    setRole: role => requestJson(admin, 'PATCH', `/bands/${band.id}/members/${user.id}`, { role }),
  };
}

/** Runs random actions on three leaders' devices, whose clocks are correct, fast and slow. */
export async function runSimulation(
  admin: Account,
  band: Band,
  { seed, actionCount }: { seed: number; actionCount: number },
): Promise<Simulation> {
  const random = createRandom(seed);
  const clients = await Promise.all(
    CLOCK_OFFSETS_MS.map(offsetMs => createClient(admin, band, offsetMs)),
  );
  const simulation: Simulation = { bandId: band.id, random, clients, savedEdits: [] };
  for (let index = 0; index < actionCount; index += 1) {
    const runAction = random.pickItem(ACTIONS);
    await runAction(simulation, random.pickItem(clients));
  }
  return simulation;
}
