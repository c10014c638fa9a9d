import type { FakeNetworkStatus } from '../fakes/fakeNetworkStatus';

/** Closes and refuses WebSockets to the server while disconnected. Vite's own stays open. */
export function failWebSocketsWhileOffline(networkStatus: FakeNetworkStatus, apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (new URL(url).host !== apiHost) return;
      const closeIfOffline = (): void => {
        if (!networkStatus.isConnected()) this.close();
      };
      this.addEventListener('close', networkStatus.subscribe(closeIfOffline));
      closeIfOffline();
    }
  };
}
