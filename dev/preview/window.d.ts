import type { BrowserPlatform } from './createBrowserPlatform';

declare global {
  interface Window {
    /** The fakes behind the app, for the dev panel and for tests. Set before the app renders. */
    kvintaDevice: BrowserPlatform;
  }
}
