export * from './bleMidiParser';
export type * from './midiInput';
