import type { ReactElement } from 'react';

import { FAKE_MIXER_ADDRESS } from '../fakes/fakeMixerClient';

const FAULTS: Record<string, (device: Window['kvintaDevice'], isActive: boolean) => void> = {
  'Not responding': (device, isActive) => device.mixerClient.mixer.setResponding(!isActive),
  [`Found only at ${FAKE_MIXER_ADDRESS.host}`]: (device, isActive) =>
    device.mixerClient.setDiscoverable(!isActive),
  'Local network denied': (device, isActive) => device.localNetwork.setAccessGranted(!isActive),
};

export function MixerControls(): ReactElement {
  return (
    <>
      <h2>Mixer</h2>
      {Object.entries(FAULTS).map(([label, setFault]) => (
        <label className="dev-panel-row switch-row" key={label}>
          {label}
          <input
            type="checkbox"
            role="switch"
            onChange={event => {
              const device = window.frames[0]?.kvintaDevice;
              if (device) setFault(device, event.target.checked);
            }}
          />
        </label>
      ))}
    </>
  );
}
