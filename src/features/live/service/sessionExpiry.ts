import type { Unsubscribe } from '../../../platform';
import type { LiveDependencies } from './dependencies';
import { getSessionStatus, type LiveStore, updateJoinedSession } from './liveState';
import { MAX_INTERRUPTION_MS } from './liveStore';
import { applyEnd } from './sessionUpdates';

/** Ends the joined session where no event can: outside its band, or without its local leader. */
export function startSessionExpiry({ bands }: LiveDependencies, store: LiveStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  const unsubscribeFunctions = [
    clearTimer,
    bands.store.subscribe(state => {
      const { joined } = store.getState();
      const isMember = state.bands?.some(band => band.id === joined?.session.bandId);
      if (joined && !isMember) store.setState({ joined: null });
    }),
    store.subscribe(state => {
      if (state.joined?.mode !== 'local' || getSessionStatus(state) !== 'reconnecting')
        return clearTimer();
      const sessionId = state.joined.session.id;
      timer ??= setTimeout(
        () => updateJoinedSession(store, sessionId, applyEnd),
        MAX_INTERRUPTION_MS,
      );
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
