import type { Unsubscribe } from '../device';

export interface MidiMessage {
  type: 'cc' | 'note' | 'program';
  number: number;
  /** The controller value or the velocity, 0 to 127. It is 0 for a note-off and for a program. */
  value: number;
}

export interface MidiDevice {
  id: string;
  name: string | null;
}

export type BluetoothStatus = 'ready' | 'off' | 'denied' | 'unsupported';

export interface MidiConnectionListener {
  onMessage(message: MidiMessage): void;
  /** Reports the loss of an established connection. `disconnect` does not cause it. */
  onDisconnect(): void;
}

/** Receives the messages of one Bluetooth LE MIDI device, on all MIDI channels. */
export interface MidiInput {
  /** Shows the permission prompt, if the system still offers it. */
  requestAccess(): Promise<BluetoothStatus>;
  /** On iOS it shows the permission prompt if `requestAccess` has never been called. */
  getStatus(): Promise<BluetoothStatus>;
  /** Reports each change of status. Never shows a prompt. */
  subscribeToStatus(listener: (status: BluetoothStatus) => void): Unsubscribe;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Scans until `stopScan`. A device may be reported more than once. */
  startScan(onDevice: (device: MidiDevice) => void): Promise<void>;
  stopScan(): void;
  /** Replaces the current connection. Rejects if the device does not answer in time. */
  connect(deviceId: string, listener: MidiConnectionListener): Promise<void>;
  /** Also cancels a pending `connect`. */
  disconnect(): void;
}
