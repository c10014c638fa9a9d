import type { StoreApi } from 'zustand/vanilla';

import { limits, type Song } from '../../api';
import type { Unsubscribe } from '../../platform';
import type { UserStorage } from '../../storage';
import type { MetronomeSettings } from './beatScheduler';
import { createMetronomePlayer, type MetronomeState } from './metronomePlayer';
import type { PlaybackPlatform } from './playback';
import type { Tempo } from './timeSignature';

export type MetronomeSong = Pick<Song, 'id' | 'bpm' | 'timeSignature'>;
type Preferences = Pick<MetronomeSettings, 'timbre' | 'hasAccent'>;

export interface MetronomeService {
  store: StoreApi<MetronomeState>;
  /**
   * Takes the tempo of `song` while its controls are on screen. Playback needs an attached song,
   * and stops at a song with no BPM rather than continue in the tempo of another.
   */
  attachSong(song: MetronomeSong, onStartError: () => void): Unsubscribe;
  togglePlayback(): void;
  /** Overrides the song's value until the app restarts or the song's tempo is edited. */
  setBpm(bpm: number): void;
  /** Lasts as long as a value from `setBpm`. */
  setTimeSignature(timeSignature: string): void;
  /** Stored on the device, for every song. */
  setPreferences(changes: Partial<Preferences>): void;
  stop(): void;
}

const DEFAULT_TEMPO: Tempo = { bpm: 100, timeSignature: '4/4' };
const DEFAULT_PREFERENCES: Preferences = { timbre: 'click', hasAccent: true };
/** On a song change one song is detached before the next is attached. */
const DETACH_TIMEOUT_MS = 200;

function clampBpm(bpm: number): number {
  return Math.min(limits.maxBpm, Math.max(limits.minBpm, Math.round(bpm)));
}

export async function createMetronomeService(
  platform: PlaybackPlatform,
  storage: UserStorage,
): Promise<MetronomeService> {
  const preferences = await storage.loadPersistedStore('metronome', DEFAULT_PREFERENCES);
  const player = createMetronomePlayer(platform, { ...DEFAULT_TEMPO, ...preferences.getState() });
  const overridesBySongKey = new Map<string, Partial<Tempo>>();
  let songKey = '';
  let attachment: { onStartError: () => void } | null = null;
  let detachTimer: ReturnType<typeof setTimeout> | undefined;

  function selectSong(song: MetronomeSong): void {
    const newSongKey = `${song.id}:${song.bpm}:${song.timeSignature}`;
    if (newSongKey === songKey) return;
    songKey = newSongKey;
    const { bpm, timeSignature } = { ...song, ...overridesBySongKey.get(songKey) };
    if (bpm === null) player.stop();
    const tempo = { bpm: clampBpm(bpm ?? DEFAULT_TEMPO.bpm), timeSignature };
    player.changeSettings(tempo, { restartsBar: true });
  }

  function overrideTempo(changes: Partial<Tempo>): void {
    overridesBySongKey.set(songKey, { ...overridesBySongKey.get(songKey), ...changes });
    player.changeSettings(changes, { restartsBar: 'timeSignature' in changes });
  }

  function attachSong(song: MetronomeSong, onStartError: () => void): Unsubscribe {
    const newAttachment = { onStartError };
    attachment = newAttachment;
    clearTimeout(detachTimer);
    selectSong(song);
    return () => {
      if (attachment !== newAttachment) return;
      attachment = null;
      if (player.store.getState().isPlaying) {
        detachTimer = setTimeout(player.stop, DETACH_TIMEOUT_MS);
      }
    };
  }

  return {
    store: player.store,
    attachSong,
    togglePlayback() {
      if (player.store.getState().isPlaying) player.stop();
      else if (attachment) player.start(attachment.onStartError);
    },
    setBpm: bpm => overrideTempo({ bpm: clampBpm(bpm) }),
    setTimeSignature: timeSignature => overrideTempo({ timeSignature }),
    setPreferences(changes) {
      preferences.setState(changes);
      player.changeSettings(changes);
    },
    stop: player.stop,
  };
}
