import type { UdpAddress } from './udpSocket';

export const MIXER_TIMEOUT_MS = 2_000;

export interface Mixer extends UdpAddress {
  name: string;
  /** As the mixer reports it, such as "X32RACK". */
  model: string;
}

/** Numbers start at 1, and a name may be empty. A stereo pair has the number of its odd bus. */
export interface MixerBus {
  number: number;
  name: string;
  isStereo: boolean;
}

export interface SendLevel {
  /** The fader position from 0 to 1, or null while it is unread or stale. */
  level: number | null;
  /** False from a `setSend` until the mixer reports the same level. */
  isConfirmed: boolean;
}

export interface MixerChannel extends SendLevel {
  number: number;
  name: string;
}

export interface MixState {
  status: 'connecting' | 'connected' | 'notResponding';
  /** The mixer that replies at the address, which may differ from the one passed to `connect`. */
  mixer: Mixer;
  buses: MixerBus[];
  /** Empty unless the connection's bus is one of `buses`. */
  channels: MixerChannel[];
}

export interface MixerConnection {
  /** Sets the send to the connection's bus. Does nothing while the channel's level is null. */
  setSend(channelNumber: number, level: number): void;
  /** Stops all traffic and discards unsent levels. */
  close(): void;
}

export interface MixerClient {
  /** Resolves with the mixers that replied before the timeout or the abort. */
  discover(signal: AbortSignal): Promise<Mixer[]>;
  /** Resolves with null if no mixer at `host` replied before the timeout or the abort. */
  probeHost(host: string, signal: AbortSignal): Promise<Mixer | null>;
  /** Reports each change of state, and reconnects after a timeout until it is closed. */
  connect(
    mixer: Mixer,
    busNumber: number | null,
    listener: (state: MixState) => void,
  ): MixerConnection;
}
