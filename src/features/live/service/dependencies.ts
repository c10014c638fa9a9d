import type { TFunction } from 'i18next';

import type { ApiClient } from '../../../api';
import type { Platform } from '../../../platform';
import type { UserStorage } from '../../../storage';
import type { SyncScheduler } from '../../../sync';
import type { ProfileService } from '../../auth';
import type { BandsService } from '../../bands';
import type { PlaylistsService } from '../../playlists';
import type { SongsService } from '../../songs';

export interface LiveDependencies {
  api: ApiClient;
  platform: Platform;
  storage: UserStorage;
  scheduler: SyncScheduler;
  bands: BandsService;
  playlists: PlaylistsService;
  profile: ProfileService;
  songs: SongsService;
  t: TFunction;
  /** Reports a failure of background work to the user. */
  onError: (error: unknown) => void;
}
