export * from './audioEngine';
export { createClickPlayer } from './clickPlayer';
export * from './createAudioEngine';
