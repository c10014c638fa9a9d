import type { MidiMessage } from '../../../platform/midi';

export const GENERAL_ACTIONS = [
  'nextSong',
  'previousSong',
  'scrollDown',
  'scrollUp',
  'toggleMetronome',
] as const;
export const LEADER_ACTIONS = ['nextSection', 'previousSection'] as const;

export type PedalAction = (typeof GENERAL_ACTIONS | typeof LEADER_ACTIONS)[number];

export interface FootMapping {
  deviceId: string;
  midiType: MidiMessage['type'];
  number: number;
  action: PedalAction;
  /** A latching switch sends one CC per press and none on release, so every value is a press. */
  isLatching: boolean;
}

const MIN_PRESSED_CC_VALUE = 64;

/** `previousValue` is the last value that the same control sent. */
export function isPress(mapping: FootMapping, value: number, previousValue = 0): boolean {
  if (mapping.midiType === 'note') return value > 0;
  if (mapping.midiType === 'program' || mapping.isLatching) return true;
  if (value < MIN_PRESSED_CC_VALUE) return false;
  // A single-value switch repeats its value. A continuous pedal sends many values in one press.
  return previousValue < MIN_PRESSED_CC_VALUE || previousValue === value;
}

/** Returns the mapping for the first message of a press, or null for a note-off. */
export function createMapping(
  deviceId: string,
  action: PedalAction,
  { type, number, value }: MidiMessage,
): FootMapping | null {
  if (type === 'note' && value === 0) return null;
  // The press of a momentary switch never starts with a low value.
  const isLatching = type === 'cc' && value < MIN_PRESSED_CC_VALUE;
  return { deviceId, midiType: type, number, action, isLatching };
}

/** Keeps one mapping per action and one per control on each device. */
export function upsertMapping(mappings: FootMapping[], mapping: FootMapping): FootMapping[] {
  const isReplaced = ({ deviceId, action, midiType, number }: FootMapping): boolean =>
    deviceId === mapping.deviceId &&
    (action === mapping.action || (midiType === mapping.midiType && number === mapping.number));
  return [...mappings.filter(existing => !isReplaced(existing)), mapping];
}
