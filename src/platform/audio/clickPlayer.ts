import type { ClickPlayer, ClickSound } from './audioEngine';
import { synthesizeClick } from './synthesizeClick';

interface SampleBuffer {
  readonly duration: number;
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

interface BufferSource {
  buffer: SampleBuffer | null;
  connect(destination: object): unknown;
  start(time: number): void;
  stop(): void;
}

/** The part of Web Audio's BaseAudioContext that playing clicks needs. */
export interface RenderContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: object;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SampleBuffer;
  createBufferSource(): BufferSource;
}

interface ScheduledSource {
  source: BufferSource;
  startTime: number;
  endTime: number;
}

export function createClickPlayer(context: RenderContext): ClickPlayer {
  const { sampleRate } = context;
  const buffersBySound = new Map<string, SampleBuffer>();
  let scheduledSources: ScheduledSource[] = [];

  function getBuffer(sound: ClickSound): SampleBuffer {
    const cacheKey = `${sound.timbre}:${sound.accent}`;
    const cachedBuffer = buffersBySound.get(cacheKey);
    if (cachedBuffer) return cachedBuffer;

    const samples = synthesizeClick(sound, sampleRate);
    const buffer = context.createBuffer(1, samples.length, sampleRate);
    buffer.copyToChannel(samples, 0);
    buffersBySound.set(cacheKey, buffer);
    return buffer;
  }

  return {
    getCurrentTime: () => context.currentTime,
    scheduleClick(time, sound) {
      const buffer = getBuffer(sound);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(context.destination);
      // A start between two frames is interpolated, which filters each click differently.
      source.start(Math.round(time * sampleRate) / sampleRate);

      const { currentTime } = context;
      scheduledSources = scheduledSources.filter(({ endTime }) => endTime > currentTime);
      scheduledSources.push({ source, startTime: time, endTime: time + buffer.duration });
    },
    cancelClicksAfter(time) {
      for (const { source, startTime } of scheduledSources) {
        if (startTime > time) source.stop();
      }
      scheduledSources = scheduledSources.filter(({ startTime }) => startTime <= time);
    },
  };
}
