import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createTestStorage } from '../../../../dev/testing/testServices';
import { createFootControllerService } from '../service/footControllerService';
import { GENERAL_ACTIONS, LEADER_ACTIONS, type PedalAction } from '../service/mappings';

export const DEVICE = { id: 'stage-pedal', name: 'Stage pedal' };

const ACTIONS = [...GENERAL_ACTIONS, ...LEADER_ACTIONS];

/** Returns a device whose storage has a paired pedal with a switch for every action. */
export async function createPairedPlatform() {
  const platform = createFakePlatform();
  const storage = createTestStorage(platform.fileSystem);
  const service = await createFootControllerService(platform, storage);
  const pressPedal = (action: PedalAction) =>
    platform.midiInput.pressSwitch(ACTIONS.indexOf(action));
  await service.pairDevice(DEVICE);
  for (const action of ACTIONS) {
    service.mapper.setLearningAction(action);
    pressPedal(action);
  }
  service.stop();
  await storage.close();
  return { platform, pressPedal };
}
