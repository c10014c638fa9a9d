import type { Tokens } from '../../src/platform';

/** sessionStorage belongs to one tab and survives a reload, which makes each tab a device. */
export interface SessionValues {
  apiUrl: string;
  deviceId: string;
  ipAddress: string;
  isConnected: boolean;
  tokens: Tokens | null;
}

export function readSessionValue<Key extends keyof SessionValues>(
  key: Key,
): SessionValues[Key] | null {
  return JSON.parse(sessionStorage.getItem(key) ?? 'null');
}

export function writeSessionValue<Key extends keyof SessionValues>(
  key: Key,
  value: SessionValues[Key],
): void {
  sessionStorage.setItem(key, JSON.stringify(value));
}
