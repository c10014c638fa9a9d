import type { MidiMessage } from './midiInput';

const HIGH_BIT = 0x80;
const FIRST_SYSTEM_STATUS = 0xf0;
const SYSEX_START = 0xf0;
const CHANNEL_COUNT = 16;

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;

const SYSTEM_DATA_BYTE_COUNTS: Record<number, number> = { 0xf1: 1, 0xf2: 2, 0xf3: 1 };

function getCommand(status: number): number {
  return status - (status % CHANNEL_COUNT);
}

function getDataByteCount(status: number): number {
  if (status >= FIRST_SYSTEM_STATUS) return SYSTEM_DATA_BYTE_COUNTS[status] ?? 0;
  return [PROGRAM_CHANGE, CHANNEL_PRESSURE].includes(getCommand(status)) ? 1 : 2;
}

function decodeMessage(status: number, [number = 0, value = 0]: number[]): MidiMessage | null {
  switch (getCommand(status)) {
    case NOTE_OFF:
      return { type: 'note', number, value: 0 };
    case NOTE_ON:
      return { type: 'note', number, value };
    case CONTROL_CHANGE:
      return { type: 'cc', number, value };
    case PROGRAM_CHANGE:
      return { type: 'program', number, value: 0 };
    default:
      return null;
  }
}

/**
 * Returns the control changes, notes and program changes of one BLE MIDI packet.
 * Only SysEx spans packets. Its data has no running status and is skipped, so no state is kept.
 */
export function parseBleMidiPacket(packet: readonly number[]): MidiMessage[] {
  const [header = 0, ...bytes] = packet;
  if (header < HIGH_BIT) return [];

  const messages: MidiMessage[] = [];
  let runningStatus: number | null = null;
  let status: number | null = null;
  let dataBytes: number[] = [];
  let isAfterTimestamp = false;

  for (const byte of bytes) {
    // A timestamp and a status both have the high bit set. A status directly follows a timestamp.
    const isTimestamp: boolean = byte >= HIGH_BIT && !isAfterTimestamp;
    isAfterTimestamp = isTimestamp;

    if (isTimestamp) {
      status = runningStatus;
      dataBytes = [];
    } else if (byte >= HIGH_BIT) {
      if (byte < FIRST_SYSTEM_STATUS) runningStatus = byte;
      if (byte === SYSEX_START) runningStatus = null;
      status = byte;
    } else {
      dataBytes.push(byte);
    }

    if (status !== null && dataBytes.length === getDataByteCount(status)) {
      const message = decodeMessage(status, dataBytes);
      if (message) messages.push(message);
      status = runningStatus;
      dataBytes = [];
    }
  }
  return messages;
}
