export * from './levels';
export * from './mixerClient';
export { invalidateLevels } from './mixerConnection';
export * from './oscMixerClient';
export * from './subnet';
export * from './udpSocket';
