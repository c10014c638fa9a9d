import type { ReactElement } from 'react';

import type { BluetoothStatus } from '../../src/platform/midi';
import type { FakeMidiInput } from '../fakes/fakeMidiInput';

const CONTROLLER_NUMBERS = [64, 65, 66, 67];
const BLUETOOTH_STATUSES: BluetoothStatus[] = ['ready', 'off', 'denied', 'unsupported'];

function getMidiInput(): FakeMidiInput | undefined {
  return window.frames[0]?.kvintaDevice?.midiInput;
}

export function PedalControls(): ReactElement {
  return (
    <>
      <div className="dev-panel-row switch-row">
        Pedal
        {CONTROLLER_NUMBERS.map(number => (
          <button
            key={number}
            style={controlStyle}
            onClick={() => getMidiInput()?.pressSwitch(number)}
          >
            CC {number}
          </button>
        ))}
      </div>
      <label className="dev-panel-row switch-row">
        Pedal in range
        <input
          type="checkbox"
          role="switch"
          defaultChecked
          onChange={event => getMidiInput()?.setInRange(event.target.checked)}
        />
      </label>
      <label className="dev-panel-row switch-row">
        Bluetooth
        <select
          style={controlStyle}
          onChange={event => getMidiInput()?.setStatus(event.target.value as BluetoothStatus)}
        >
          {BLUETOOTH_STATUSES.map(status => (
            <option key={status}>{status}</option>
          ))}
        </select>
      </label>
    </>
  );
}

const controlStyle = {
  padding: '4px 8px',
  border: '1px solid var(--text-secondary)',
  borderRadius: 2,
  background: 'Canvas',
  color: 'inherit',
  font: '12px/20px IBMPlexMono-Medium',
  cursor: 'pointer',
};
