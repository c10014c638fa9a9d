import type { AudioEngine, ClickPlayer } from './audioEngine';
import { createClickPlayer, type RenderContext } from './clickPlayer';

interface RealtimeContext extends RenderContext {
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

/** `createContext` runs at the first start, because a context opens the device's audio output. */
export function createAudioEngine(createContext: () => RealtimeContext): AudioEngine {
  let context: RealtimeContext | null = null;
  let player: ClickPlayer | null = null;

  return {
    async start() {
      context ??= createContext();
      player ??= createClickPlayer(context);
      await context.resume();
    },
    async stop() {
      player?.cancelClicksAfter(-Infinity);
      await context?.suspend();
    },
    getCurrentTime: () => player?.getCurrentTime() ?? 0,
    scheduleClick: (time, sound) => player?.scheduleClick(time, sound),
    cancelClicksAfter: time => player?.cancelClicksAfter(time),
  };
}
