import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { createNativeAudioEngine } from '../../native/nativeAudioEngine';

jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn(), AudioManager: {} }));

const SOUND = { timbre: 'click', accent: 'none' };

function setOutputIds(...ids) {
  AudioManager.getDevicesInfo = async () => ({ availableOutputs: ids.map(id => ({ id })) });
}

function createEngine(operatingSystem = 'ios') {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const listeners = new Map();
  const sources = [];
  AudioContext.mockReset().mockReturnValue({
    currentTime: 0,
    sampleRate: 48_000,
    resume: jest.fn(),
    suspend: jest.fn(),
    createBuffer: () => ({ duration: 0.05, copyToChannel: jest.fn() }),
    createBufferSource() {
      sources.push({ connect: jest.fn(), start: jest.fn(), stop: jest.fn() });
      return sources.at(-1);
    },
  });
  Object.assign(AudioManager, {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
  return { engine: createNativeAudioEngine(), listeners, sources, onInterrupt: jest.fn() };
}

it('opens no audio output before the first start', async () => {
  await createEngine().engine.stop();

  expect(AudioContext).not.toHaveBeenCalled();
});

it('cancels only the clicks after the given time', async () => {
  const { engine, sources, onInterrupt } = createEngine();
  await engine.start(onInterrupt);
  [1, 2, 3].forEach(time => engine.scheduleClick(time, SOUND));

  engine.cancelClicksAfter(2);

  expect(sources.map(source => source.stop.mock.calls.length)).toEqual([0, 0, 1]);
});

it.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('reports %s %j as %i interruptions', async (name, event, expectedCount) => {
  const { engine, listeners, onInterrupt } = createEngine();
  await engine.start(onInterrupt);

  listeners.get(name)(event);

  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [['speaker'], 1],
  [['speaker', 'wired', 'bluetooth'], 0],
])('reports a change of Android outputs to %j as %i interruptions', async (ids, expectedCount) => {
  const { engine, onInterrupt } = createEngine('android');
  setOutputIds('speaker', 'wired');
  await engine.start(onInterrupt);
  await jest.advanceTimersByTimeAsync(500);

  setOutputIds(...ids);
  await jest.advanceTimersByTimeAsync(500);

  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});

it('releases clicks, listeners and audio focus on stop', async () => {
  const { engine, listeners, sources, onInterrupt } = createEngine();
  await engine.start(onInterrupt);
  engine.scheduleClick(1, SOUND);

  await engine.stop();

  expect(sources[0].stop).toHaveBeenCalled();
  expect(listeners.size).toBe(0);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
});

it('leaves the session active after overlapping start, stop and start', async () => {
  const { engine, onInterrupt } = createEngine();

  await Promise.all([engine.start(onInterrupt), engine.stop(), engine.start(onInterrupt)]);

  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [false], [true]]);
});
