import type { MixerConnection, MixState } from './mixerClient';
import { createMixerConfig } from './mixerConfig';
import type { OscMessage } from './osc';
import { getSendAddress, listNumbers, type MixerInfo, SUBSCRIBE_REQUEST } from './protocol';
import { createReadQueue, type ReadQueue } from './readQueue';
import { createSendTracker, type SendTracker } from './sendTracker';

const FLUSH_INTERVAL_MS = 40;
/** The mixer pushes changes to four subscribers only, and a push may be lost. */
const LEVEL_POLL_INTERVAL_MS = 1_000;
/** A subscription expires after 10 s. */
const RENEWAL_INTERVAL_MS = 5_000;
/** Shorter than the timeout, so that a drag cannot travel far while the mixer receives nothing. */
const MAX_REPLY_GAP_MS = 800;

interface MixerSessionOptions extends MixerInfo {
  busNumber: number | null;
  sendMessage(message: OscMessage): void;
  onState(state: MixState): void;
}

/** The exchange with an identified mixer, from its first reply until a timeout. */
export interface MixerSession extends MixerConnection {
  handleMessage(message: OscMessage): void;
}

interface ChannelSend {
  number: number;
  address: string;
  tracker: SendTracker;
}

function createSends(
  { layout, busNumber, sendMessage }: MixerSessionOptions,
  reads: ReadQueue,
): ChannelSend[] {
  if (busNumber === null || busNumber > layout.busCount) return [];
  return listNumbers(layout.channelCount).map(number => {
    const address = getSendAddress(number, busNumber);
    const tracker = createSendTracker({
      writeLevel: value => sendMessage({ address, args: [{ tag: 'f', value }] }),
      requestLevel: () => reads.enqueue(address),
    });
    return { number, address, tracker };
  });
}

export function startMixerSession(options: MixerSessionOptions): MixerSession {
  const { mixer, layout, busNumber, sendMessage, onState } = options;
  const config = createMixerConfig(layout);
  const reads = createReadQueue(address => sendMessage({ address, args: [] }));
  const sends = createSends(options, reads);
  let replyTimeMs = Date.now();

  function listWritableSends(): ChannelSend[] {
    const hasBus = config.isComplete() && config.listBuses().some(bus => bus.number === busNumber);
    return hasBus ? sends : [];
  }

  function reportState(): void {
    if (!config.isComplete()) return;
    const channels = listWritableSends().map(({ number, tracker }) => ({
      number,
      name: config.getChannelName(number),
      ...tracker.getState(),
    }));
    onState({ status: 'connected', mixer, buses: config.listBuses(), channels });
  }

  function invalidateAfterReplyGap(): void {
    if (Date.now() - replyTimeMs <= MAX_REPLY_GAP_MS) return;
    sends.forEach(send => send.tracker.invalidate());
    reportState();
  }

  function flushMessages(): void {
    invalidateAfterReplyGap();
    sends.forEach(send => send.tracker.flush());
    reads.flush();
    reportState();
  }

  function pollLevels(): void {
    sends.forEach(send => reads.enqueue(send.address));
  }

  function renewSubscription(): void {
    sendMessage(SUBSCRIBE_REQUEST);
    config.addresses.forEach(reads.enqueue);
  }

  renewSubscription();
  pollLevels();
  const timers = [
    setInterval(flushMessages, FLUSH_INTERVAL_MS),
    setInterval(pollLevels, LEVEL_POLL_INTERVAL_MS),
    setInterval(renewSubscription, RENEWAL_INTERVAL_MS),
  ];

  return {
    handleMessage(message) {
      invalidateAfterReplyGap();
      replyTimeMs = Date.now();
      const [argument] = message.args;
      const send = sends.find(({ address }) => address === message.address);
      if (argument?.tag === 'f') send?.tracker.handleReply(argument.value);
      config.handleMessage(message);
      reads.acknowledge(message.address);
    },
    setSend(channelNumber, level) {
      const send = listWritableSends().find(({ number }) => number === channelNumber);
      send?.tracker.setLevel(level);
      reportState();
    },
    close: () => timers.forEach(timer => clearInterval(timer)),
  };
}
