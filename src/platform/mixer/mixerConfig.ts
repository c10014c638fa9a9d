import type { MixerBus } from './mixerClient';
import type { OscMessage } from './osc';
import {
  getBusLinkAddress,
  getBusNameAddress,
  getChannelNameAddress,
  listNumbers,
  type MixerLayout,
} from './protocol';

/** The names and stereo links that the mixer has reported. */
interface MixerConfig {
  addresses: Set<string>;
  handleMessage(message: OscMessage): void;
  isComplete(): boolean;
  listBuses(): MixerBus[];
  getChannelName(channelNumber: number): string;
}

export function createMixerConfig(layout: MixerLayout): MixerConfig {
  const busNumbers = listNumbers(layout.busCount);
  const addresses = new Set([
    ...busNumbers.map(number => getBusNameAddress(layout, number)),
    ...busNumbers.map(getBusLinkAddress),
    ...listNumbers(layout.channelCount).map(getChannelNameAddress),
  ]);
  const values = new Map<string, string | number>();
  const getName = (address: string): string => String(values.get(address) ?? '').trim();

  return {
    addresses,
    handleMessage({ address, args: [argument] }) {
      if (argument && addresses.has(address)) values.set(address, argument.value);
    },
    isComplete: () => values.size === addresses.size,
    listBuses: () =>
      busNumbers
        .map(number => ({
          number,
          name: getName(getBusNameAddress(layout, number)),
          isStereo: values.get(getBusLinkAddress(number)) === 1,
        }))
        .filter(bus => !bus.isStereo || bus.number % 2 === 1),
    getChannelName: channelNumber => getName(getChannelNameAddress(channelNumber)),
  };
}
