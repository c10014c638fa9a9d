export { MixerButton } from './MixerButton';
export { MixerContext } from './MixerContext';
export { createMixerService, type MixerService } from './mixerService';
export { MixerSettingsRow } from './MixerSettingsRow';
export { MonitorMix } from './MonitorMix';
