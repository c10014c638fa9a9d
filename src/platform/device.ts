export type Unsubscribe = () => void;

export interface NetworkStatus {
  /** Reports each change of connection. Being connected does not imply internet access. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports each move between the foreground and the background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemAppearance {
  /** Sets the theme of what the system draws for the app, such as scroll bars and text menus. */
  setTheme(theme: 'light' | 'dark' | 'system'): void;
}

export interface WakeLock {
  /** Keeps the screen on until every holder has called the returned function. */
  acquire(): () => void;
}

export type HapticEffect = 'selection' | 'impact' | 'alert';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface ShareSheet {
  /** Also resolves if the user closes the sheet without sharing. */
  shareText(text: string): Promise<void>;
}
