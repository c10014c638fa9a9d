import {
  createOscMixerClient,
  isSameAddress,
  type MixerClient,
  type OpenUdpSocket,
} from '../../src/platform/mixer';
import { createSimulatedMixer, type SimulatedMixer } from './simulatedMixer';

/** Exists in memory only: the fake opens no socket. */
export const FAKE_MIXER_ADDRESS = { host: '192.168.1.20', port: 10_024 };

export interface FakeMixerClient extends MixerClient {
  mixer: SimulatedMixer;
  /** While false, only a manual address finds the mixer. The initial value is true. */
  setDiscoverable(isDiscoverable: boolean): void;
  setReplyDelay(delayMs: number): void;
}

/** Runs the app's protocol code against a simulated XR18. */
export function createFakeMixerClient(): FakeMixerClient {
  const mixer = createSimulatedMixer('XR18', FAKE_MIXER_ADDRESS.host);
  let isDiscoverable = true;
  let replyDelayMs = 1;
  let nextPort = 1;

  const openSocket: OpenUdpSocket = onPacket => {
    const port = nextPort++;
    let isOpen = true;

    function sendReply(packet: Uint8Array): void {
      setTimeout(() => isOpen && onPacket(packet, FAKE_MIXER_ADDRESS), replyDelayMs);
    }

    return {
      send(packet, destination) {
        if (isSameAddress(destination, FAKE_MIXER_ADDRESS))
          mixer.handlePacket(packet, port, sendReply);
      },
      close() {
        isOpen = false;
      },
    };
  };

  return {
    ...createOscMixerClient({
      openSocket,
      listHosts: async () => (isDiscoverable ? [FAKE_MIXER_ADDRESS.host] : []),
    }),
    mixer,
    setDiscoverable(value) {
      isDiscoverable = value;
    },
    setReplyDelay(delayMs) {
      replyDelayMs = delayMs;
    },
  };
}
