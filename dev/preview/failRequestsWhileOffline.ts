import type { FakeNetworkStatus } from '../fakes/fakeNetworkStatus';

/** Makes XMLHttpRequest, which axios uses, report a network error while disconnected. */
export function failRequestsWhileOffline(networkStatus: FakeNetworkStatus): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (networkStatus.isConnected()) {
        super.send(body);
        return;
      }
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  };
}
