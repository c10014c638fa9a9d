import type { Unsubscribe } from '../../../platform';
import { browseLocalSessions } from '../../../realtime';
import { getActiveBand } from '../../bands';
import type { LiveDependencies } from './dependencies';
import type { LiveStore } from './liveState';

/** Lists the active band's sessions on this Wi-Fi while the app is in the foreground. */
export function startLocalDiscovery(
  { platform, bands }: LiveDependencies,
  store: LiveStore,
): Unsubscribe {
  let stopBrowsing: Unsubscribe | null = null;

  function setBrowsing(isEnabled: boolean): void {
    stopBrowsing?.();
    stopBrowsing = null;
    if (store.getState().localSessions.length > 0) store.setState({ localSessions: [] });
    const band = getActiveBand(bands.store.getState());
    if (!band || !isEnabled) return;
    stopBrowsing = browseLocalSessions(platform, band, localSessions =>
      store.setState({ localSessions }),
    );
  }

  const unsubscribeFunctions = [
    platform.appLifecycle.subscribe(setBrowsing),
    platform.networkStatus.subscribe(() => setBrowsing(stopBrowsing !== null)),
    bands.store.subscribe((state, previousState) => {
      const [band, previousBand] = [state, previousState].map(getActiveBand);
      if (band?.id !== previousBand?.id || band?.localSecret !== previousBand?.localSecret)
        setBrowsing(true);
    }),
  ];
  setBrowsing(true);

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    setBrowsing(false);
  };
}
