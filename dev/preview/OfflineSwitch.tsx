import { type ReactElement, useEffect, useState } from 'react';

import { readSessionValue, writeSessionValue } from './sessionValues';

function readIsOffline(): boolean {
  return readSessionValue('isConnected') === false;
}

export function OfflineSwitch(): ReactElement {
  const [isOffline, setIsOffline] = useState(readIsOffline);

  useEffect(() => {
    const applyStoredValue = (): void => setIsOffline(readIsOffline());
    window.addEventListener('storage', applyStoredValue);
    return () => window.removeEventListener('storage', applyStoredValue);
  }, []);

  function setOffline(value: boolean): void {
    writeSessionValue('isConnected', !value);
    setIsOffline(value);
  }

  return (
    <label className="dev-panel-row switch-row">
      Offline
      <input
        type="checkbox"
        role="switch"
        checked={isOffline}
        onChange={event => setOffline(event.target.checked)}
      />
    </label>
  );
}
