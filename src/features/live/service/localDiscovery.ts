import type { Unsubscribe } from '../../../platform';
import { browseLocalSessions } from '../../../realtime';
import { getActiveBand } from '../../bands';
import type { LiveDependencies } from './dependencies';
import type { LiveStore } from './liveState';

/** Lists the active band's sessions on this Wi-Fi, in the foreground and once it is enabled. */
export function startLocalDiscovery(
  { platform, bands }: LiveDependencies,
  store: LiveStore,
): Unsubscribe {
  let isForeground = true;
  let scan: { localSecret: string; stop: Unsubscribe } | undefined;

  function updateScan(): void {
    const canScan = isForeground && store.getState().isDiscoveryEnabled;
    const localSecret = canScan ? getActiveBand(bands.store.getState())?.localSecret : undefined;
    if (localSecret === scan?.localSecret) return;

    scan?.stop();
    scan = localSecret === undefined ? undefined : { localSecret, stop: startScan(localSecret) };
    store.setState({ localSessions: [] });
  }

  function startScan(localSecret: string): Unsubscribe {
    return browseLocalSessions(platform, { localSecret }, localSessions =>
      store.setState({ localSessions }),
    );
  }

  const unsubscribeFunctions = [
    platform.appLifecycle.subscribe(isNowForeground => {
      isForeground = isNowForeground;
      updateScan();
    }),
    bands.store.subscribe(updateScan),
    store.subscribe(updateScan),
    () => scan?.stop(),
  ];
  updateScan();

  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
