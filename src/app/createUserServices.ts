import type { TFunction } from 'i18next';

import {
  type AccountService,
  type AuthService,
  type AuthSession,
  createProfileService,
} from '../features/auth';
import { createMembersService, type MembersService } from '../features/bandAdmin';
import { type BandsService, createBandsService } from '../features/bands';
import { type ChartPreferencesService, createChartPreferencesService } from '../features/chartView';
import { createDownloadsService, type DownloadsService } from '../features/downloads';
import { createDraftsService, type DraftsService } from '../features/editor';
import { createFoldersService, type FoldersService } from '../features/library';
import { createLiveService, type LiveService } from '../features/live';
import { createNotesService, type NotesService } from '../features/notes';
import {
  createPlaylistDraftsService,
  type PlaylistDraftsService,
} from '../features/playlistEditor';
import { createPlaylistsService, type PlaylistsService } from '../features/playlists';
import { createSongsService, type SongsService } from '../features/songs';
import type { SyncService } from '../features/syncStatus';
import type { Platform } from '../platform';
import { createUserStorage } from '../storage';
import { createSyncScheduler, loadSyncedContent } from '../sync';
import { createStageTools, type StageTools } from './createStageTools';
import { createSyncSteps } from './syncSteps';
import { startSyncTriggers } from './syncTriggers';

/** The services of the signed-in user. They are created from disk, without a request. */
export interface UserServices {
  account: AccountService;
  bands: BandsService;
  chartPreferences: ChartPreferencesService;
  downloads: DownloadsService;
  drafts: DraftsService;
  folders: FoldersService;
  live: LiveService;
  members: MembersService;
  notes: NotesService;
  playlistDrafts: PlaylistDraftsService;
  playlists: PlaylistsService;
  songs: SongsService;
  stageTools: StageTools;
  sync: SyncService;
  stop(): Promise<void>;
}

interface UserServicesOptions {
  platform: Platform;
  auth: Pick<AuthService, 'signOut'>;
  session: AuthSession;
  t: TFunction;
  /** Reports a failure of background work to the user. */
  onError: (error: unknown) => void;
}

export async function createUserServices({
  platform,
  auth,
  session: { api, userId },
  t,
  onError,
}: UserServicesOptions): Promise<UserServices> {
  const { fileSystem } = platform;
  let isStopped = false;
  // A response that arrives after the stop finds the storage closed, which is not a failure.
  const reportError = (error: unknown): void => (isStopped ? undefined : onError(error));
  const storage = createUserStorage({ fileSystem, userId, onWriteError: reportError });
  const [profile, bands, content, chartPreferences, drafts, playlistDrafts, stageTools] =
    await Promise.all([
      createProfileService(api, storage),
      createBandsService(api, storage),
      loadSyncedContent(api, storage),
      createChartPreferencesService(storage),
      createDraftsService(storage),
      createPlaylistDraftsService(storage),
      createStageTools(platform, storage, t),
    ]);
  const { collections, replicas, queue } = content;
  const downloads = await createDownloadsService(storage.documents, content, reportError);

  const scheduler = createSyncScheduler(
    createSyncSteps({ api, content, bands, downloads, drafts, playlistDrafts, profile }),
  );
  const playlists = createPlaylistsService({
    collection: collections.playlists,
    replica: replicas.playlists,
    userId,
  });
  const songs = createSongsService({
    collection: collections.songs,
    replica: replicas.songs,
    userId,
  });
  const live = await createLiveService({
    api,
    platform,
    storage,
    scheduler,
    bands,
    playlists,
    profile,
    songs,
    t,
    onError: reportError,
  });
  const stopSyncTriggers = startSyncTriggers({ platform, scheduler, queue, bands, profile });

  async function stopServices(): Promise<void> {
    isStopped = true;
    live.stop();
    Object.values(stageTools).forEach(tool => tool.stop());
    stopSyncTriggers();
    scheduler.stop();
    await storage.close();
  }

  async function signOut(): Promise<void> {
    await stopServices();
    await storage.erase().catch(onError);
    await auth.signOut();
  }

  async function deleteAccount(): Promise<void> {
    await api.request({ method: 'DELETE', url: '/users/me' });
    await signOut();
  }

  return {
    account: { ...profile, signOut, deleteAccount },
    bands,
    chartPreferences,
    downloads,
    drafts,
    folders: createFoldersService({
      collection: collections.folders,
      replica: replicas.folders,
      userId,
    }),
    live,
    members: createMembersService(api, bands, userId),
    notes: createNotesService(collections.notes, userId),
    playlistDrafts,
    playlists,
    songs,
    stageTools,
    sync: { content, scheduler },
    stop: stopServices,
  };
}
