import { createFakeAppLifecycle } from '../../../../dev/fakes/fakeAppLifecycle';
import { createFakeAudioEngine } from '../../../../dev/fakes/fakeAudioEngine';
import { createFakeFileSystem } from '../../../../dev/fakes/fakeFileSystem';
import { createTestStorage } from '../../../../dev/testing/testServices';
import { createMetronomeService } from '../metronomeService';

const SONG = { id: 'first', bpm: 120, timeSignature: '4/4' };
const NEXT_SONG = { id: 'second', bpm: 60, timeSignature: '3/4' };

async function startMetronome(storage = createTestStorage()) {
  jest.useFakeTimers();
  const platform = { appLifecycle: createFakeAppLifecycle(), audioEngine: createFakeAudioEngine() };
  const service = await createMetronomeService(platform, storage);
  const detachSong = service.attachSong(SONG, jest.fn());
  service.togglePlayback();
  await jest.advanceTimersByTimeAsync(700);
  return { ...platform, service, detachSong, getState: service.store.getState };
}

it('starts a bar in the tempo of the next song', async () => {
  const { service, detachSong, audioEngine } = await startMetronome();

  detachSong();
  service.attachSong(NEXT_SONG, jest.fn());
  await jest.advanceTimersByTimeAsync(2_000);

  expect(audioEngine.listPlayedClicks().slice(2)).toMatchObject([
    { time: 1.6, accent: 'primary' },
    { time: 2.6, accent: 'none' },
  ]);
});

it('keeps playing if the previous song is detached after the next is attached', async () => {
  const { service, detachSong, getState } = await startMetronome();

  service.attachSong(NEXT_SONG, jest.fn());
  detachSong();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getState().isPlaying).toBe(true);
});

it.each([
  ['a toggle', ({ service }) => service.togglePlayback()],
  ['an interruption', ({ audioEngine }) => audioEngine.emitInterruption()],
  ['a move to the background', ({ appLifecycle }) => appLifecycle.setForeground(false)],
  ['the last chart closing', ({ detachSong }) => detachSong()],
  [
    'a song with no BPM',
    ({ service }) => service.attachSong({ ...NEXT_SONG, bpm: null }, jest.fn()),
  ],
  ['sign-out', ({ service }) => service.stop()],
])('stops on %s', async (_cause, triggerStop) => {
  const metronome = await startMetronome();

  triggerStop(metronome);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(metronome.getState()).toMatchObject({ isPlaying: false, beat: null });
  expect(metronome.audioEngine.listPlayedClicks()).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

it('does not start without an attached song', async () => {
  const { service, detachSong, audioEngine } = await startMetronome();
  service.stop();
  detachSong();

  service.togglePlayback();

  expect(audioEngine.isRunning()).toBe(false);
});

it('plays nothing if it is stopped while the engine starts', async () => {
  const { service, audioEngine } = await startMetronome();
  service.stop();

  service.togglePlayback();
  service.togglePlayback();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(audioEngine.listPlayedClicks()).toHaveLength(2);
});

it.each([
  [12, 30],
  [900, 300],
  [96.6, 97],
])('sets bpm=%d as %d', async (bpm, expectedBpm) => {
  const { service, getState } = await startMetronome();

  service.setBpm(bpm);

  expect(getState().bpm).toBe(expectedBpm);
});

it('restores the adjusted tempo of a song on return to it', async () => {
  const { service, getState } = await startMetronome();
  service.setBpm(126);
  service.attachSong(NEXT_SONG, jest.fn());

  service.attachSong(SONG, jest.fn());

  expect(getState()).toMatchObject({ bpm: 126, timeSignature: '4/4' });
});

it('prefers an edited song tempo to an earlier adjustment', async () => {
  const { service, getState } = await startMetronome();
  service.setBpm(126);

  service.attachSong({ ...SONG, bpm: 90 }, jest.fn());

  expect(getState().bpm).toBe(90);
});

it('keeps the timbre and accent after a restart', async () => {
  const fileSystem = createFakeFileSystem();
  const storage = createTestStorage(fileSystem);
  const { service } = await startMetronome(storage);
  service.setPreferences({ timbre: 'wood', hasAccent: false });
  await storage.close();

  const { audioEngine } = await startMetronome(createTestStorage(fileSystem));

  expect(audioEngine.listPlayedClicks()[0]).toMatchObject({ timbre: 'wood', accent: 'none' });
});
