import type { Mixer } from './mixerClient';
import type { OscMessage } from './osc';
import type { UdpAddress } from './udpSocket';

export const MIXER_PORTS = { x32: 10_023, xAir: 10_024 } as const;
export const INFO_REQUEST: OscMessage = { address: '/xinfo', args: [] };
export const SUBSCRIBE_REQUEST: OscMessage = { address: '/xremote', args: [] };

export interface MixerLayout {
  modelPattern: RegExp;
  channelCount: number;
  busCount: number;
  /** The width of the number in a /bus address. */
  busDigitCount: number;
}

export interface MixerInfo {
  mixer: Mixer;
  layout: MixerLayout;
}

const LAYOUTS: MixerLayout[] = [
  { modelPattern: /^[XM]32/, channelCount: 32, busCount: 16, busDigitCount: 2 },
  { modelPattern: /^(XR|MR|X)18/, channelCount: 16, busCount: 6, busDigitCount: 1 },
  { modelPattern: /^XR16/, channelCount: 16, busCount: 4, busDigitCount: 1 },
  { modelPattern: /^[XM]R12/, channelCount: 12, busCount: 2, busDigitCount: 1 },
];

/** Returns null unless `message` is the /xinfo reply of a supported model. */
export function parseMixerInfo(message: OscMessage, source: UdpAddress): MixerInfo | null {
  const [, name, model] = message.args;
  if (message.address !== INFO_REQUEST.address || name?.tag !== 's' || model?.tag !== 's')
    return null;
  const layout = LAYOUTS.find(({ modelPattern }) => modelPattern.test(model.value));
  return layout ? { mixer: { ...source, name: name.value, model: model.value }, layout } : null;
}

export function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function padNumber(number: number, digitCount = 2): string {
  return String(number).padStart(digitCount, '0');
}

export function getChannelNameAddress(channelNumber: number): string {
  return `/ch/${padNumber(channelNumber)}/config/name`;
}

export function getSendAddress(channelNumber: number, busNumber: number): string {
  return `/ch/${padNumber(channelNumber)}/mix/${padNumber(busNumber)}/level`;
}

export function getBusNameAddress(layout: MixerLayout, busNumber: number): string {
  return `/bus/${padNumber(busNumber, layout.busDigitCount)}/config/name`;
}

export function getBusLinkAddress(busNumber: number): string {
  const oddNumber = busNumber % 2 === 1 ? busNumber : busNumber - 1;
  return `/config/buslink/${oddNumber}-${oddNumber + 1}`;
}
