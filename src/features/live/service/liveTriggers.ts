import type { Unsubscribe } from '../../../platform';
import type { LiveTransport, LiveSession } from '../../../realtime';
import { getActiveBand } from '../../bands';
import type { LiveDependencies } from './dependencies';
import type { LiveStore } from './liveState';

// An event between two server processes can be lost while the socket stays connected.
const REFRESH_INTERVAL_MS = 20_000;

/** Calls `refreshState` now, and whenever an event may have been missed. */
export function startRefreshTriggers(
  { platform, bands }: LiveDependencies,
  refreshState: () => void,
): Unsubscribe {
  const timer = setInterval(refreshState, REFRESH_INTERVAL_MS);
  const unsubscribeFunctions = [
    () => clearInterval(timer),
    platform.appLifecycle.subscribe(isForeground => {
      if (isForeground) refreshState();
    }),
    bands.store.subscribe((state, previousState) => {
      const [band, previousBand] = [state, previousState].map(getActiveBand);
      if (band?.id !== previousBand?.id || band?.isLive !== previousBand?.isLive) refreshState();
    }),
  ];
  refreshState();
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

/** Syncs when a live event shows that the bands or their content are out of date. */
export function startLiveSyncTriggers(
  { bands, playlists, scheduler: { requestSync } }: LiveDependencies,
  store: LiveStore,
  socket: LiveTransport,
): Unsubscribe {
  function hasCurrentItem({ playlistId, currentItem }: LiveSession): boolean {
    const sections = playlists.store.getState().items.get(playlistId)?.sections ?? [];
    return sections.some(({ items }) => items.some(item => item.id === currentItem.itemId));
  }

  const unsubscribeFunctions = [
    socket.subscribe('connect', requestSync),
    socket.subscribe('band_changed', requestSync),
    // The start and the end of a session change `Band.isLive`.
    socket.subscribe('end_session', requestSync),
    socket.subscribe('session_updated', ({ bandId }) => {
      const band = bands.store.getState().bands?.find(({ id }) => id === bandId);
      if (!band?.isLive) void requestSync();
    }),
    store.subscribe(({ joined }, previousState) => {
      if (joined?.mode !== 'internet' || joined.session === previousState.joined?.session) return;
      if (!hasCurrentItem(joined.session)) void requestSync();
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
