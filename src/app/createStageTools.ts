import type { TFunction } from 'i18next';

import {
  createFootControllerService,
  type FootControllerService,
} from '../features/footController';
import { createMetronomeService, type MetronomeService } from '../features/metronome';
import { createMixerService, type MixerService } from '../features/mixer';
import { createTimersService, type TimersService } from '../features/timers';
import type { Platform } from '../platform';
import type { UserStorage } from '../storage';

export type StageTools = {
  footController: FootControllerService;
  metronome: MetronomeService;
  mixer: MixerService;
  timers: TimersService;
};

export async function createStageTools(
  platform: Platform,
  storage: UserStorage,
  t: TFunction,
): Promise<StageTools> {
  return {
    footController: await createFootControllerService(platform, storage),
    metronome: await createMetronomeService(platform, storage),
    mixer: await createMixerService(platform, storage),
    timers: await createTimersService(platform, storage, t),
  };
}
