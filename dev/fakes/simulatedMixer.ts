import {
  decodeOscMessage,
  encodeOscMessage,
  type OscArgument,
  type OscMessage,
} from '../../src/platform/mixer/osc';

const SUBSCRIPTION_DURATION_MS = 10_000;
const BUS_NAMES = ['Lead in-ear', 'Guitar wedge', 'Keys in-ear', '', 'Drums L', 'Drums R'];
const CHANNEL_NAMES = [
  'Lead vocal',
  'Second vocal',
  'Guitar',
  'Keys',
  'Bass',
  'Kick',
  'Click',
  'Room',
];
const CHANNEL_LEVELS = [0.75, 0.575, 0.625, 0.825, 0.5, 0.4, 0.675, 0.25];
const MODELS = {
  XR18: { channelCount: 16, busCount: 6, busDigitCount: 1 },
  X32: { channelCount: 32, busCount: 16, busDigitCount: 2 },
};

export type SimulatedModel = keyof typeof MODELS;
type SendPacket = (packet: Uint8Array) => void;

/** The mixer's side of the protocol, without a transport. Buses 5 and 6 are a stereo pair. */
export interface SimulatedMixer {
  /** Every set that a client has sent, also to an unknown address. */
  readonly writes: OscMessage[];
  getPacketCount(): number;
  getValue(address: string): string | number | undefined;
  /** Changes a parameter as the sound engineer would, which notifies the subscribers. */
  setValue(address: string, argument: OscArgument): void;
  setName(name: string): void;
  /** While false, every packet is dropped. The initial value is true. */
  setResponding(isResponding: boolean): void;
  handlePacket(packet: Uint8Array, clientPort: number, sendReply: SendPacket): void;
}

/** Spells the addresses independently of the client, so that a wrong one gets no reply. */
function createParameters(model: SimulatedModel): Map<string, OscArgument> {
  const { channelCount, busCount, busDigitCount } = MODELS[model];
  const parameters = new Map<string, OscArgument>();
  for (let bus = 1; bus <= busCount; bus++) {
    const busPath = `/bus/${String(bus).padStart(busDigitCount, '0')}`;
    parameters.set(`${busPath}/config/name`, { tag: 's', value: BUS_NAMES[bus - 1] ?? '' });
    if (bus % 2 === 1) {
      parameters.set(`/config/buslink/${bus}-${bus + 1}`, { tag: 'i', value: Number(bus === 5) });
    }
    for (let index = 0; index < channelCount; index++) {
      const path = `/ch/${String(index + 1).padStart(2, '0')}`;
      const sendPath = `${path}/mix/${String(bus).padStart(2, '0')}`;
      parameters.set(`${path}/config/name`, { tag: 's', value: CHANNEL_NAMES[index] ?? '' });
      parameters.set(`${sendPath}/level`, { tag: 'f', value: CHANNEL_LEVELS[index] ?? 0 });
    }
  }
  return parameters;
}

export function createSimulatedMixer(model: SimulatedModel, host: string): SimulatedMixer {
  const parameters = createParameters(model);
  const subscribers = new Map<number, { sendReply: SendPacket; expiryTimeMs: number }>();
  const writes: OscMessage[] = [];
  let name = 'Main hall';
  let isResponding = true;
  let packetCount = 0;

  function setValue(address: string, argument: OscArgument, senderPort?: number): void {
    if (parameters.get(address)?.tag !== argument.tag) return;
    parameters.set(address, argument);
    for (const [port, { sendReply, expiryTimeMs }] of subscribers) {
      if (!isResponding || port === senderPort || Date.now() > expiryTimeMs) continue;
      sendReply(encodeOscMessage({ address, args: [argument] }));
    }
  }

  function handlePacket(packet: Uint8Array, clientPort: number, sendReply: SendPacket): void {
    packetCount += 1;
    const message = decodeOscMessage(packet);
    if (!message || !isResponding) return;
    const { address, args } = message;
    const parameter = parameters.get(address);
    if (args[0]) {
      writes.push(message);
      setValue(address, args[0], clientPort);
    } else if (address === '/xinfo') {
      const info = [host, name, model, '1.0'].map(value => ({ tag: 's' as const, value }));
      sendReply(encodeOscMessage({ address, args: info }));
    } else if (address === '/xremote') {
      subscribers.set(clientPort, {
        sendReply,
        expiryTimeMs: Date.now() + SUBSCRIPTION_DURATION_MS,
      });
    } else if (parameter) {
      sendReply(encodeOscMessage({ address, args: [parameter] }));
    }
  }

  return {
    writes,
    handlePacket,
    setValue,
    getPacketCount: () => packetCount,
    getValue: address => parameters.get(address)?.value,
    setName(value) {
      name = value;
    },
    setResponding(value) {
      isResponding = value;
    },
  };
}
