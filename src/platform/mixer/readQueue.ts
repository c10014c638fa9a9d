/** Wi-Fi drops larger bursts of replies. */
const MAX_IN_FLIGHT_COUNT = 8;
const RETRY_DELAY_MS = 200;

export interface ReadQueue {
  enqueue(address: string): void;
  /** Ends the read of `address` and starts the next one. */
  acknowledge(address: string): void;
  /** Moves overdue reads to the end of the queue, and sends as many reads as may be in flight. */
  flush(): void;
}

export function createReadQueue(sendRead: (address: string) => void): ReadQueue {
  const queuedAddresses = new Set<string>();
  const sendTimesMs = new Map<string, number>();

  function sendQueuedReads(): void {
    for (const address of queuedAddresses) {
      if (sendTimesMs.size >= MAX_IN_FLIGHT_COUNT) return;
      queuedAddresses.delete(address);
      sendTimesMs.set(address, Date.now());
      sendRead(address);
    }
  }

  return {
    enqueue: address => queuedAddresses.add(address),
    acknowledge(address) {
      if (sendTimesMs.delete(address)) sendQueuedReads();
    },
    flush() {
      for (const [address, sendTimeMs] of sendTimesMs) {
        if (Date.now() - sendTimeMs < RETRY_DELAY_MS) continue;
        sendTimesMs.delete(address);
        queuedAddresses.add(address);
      }
      sendQueuedReads();
    },
  };
}
