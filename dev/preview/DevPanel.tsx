import './devPanel.css';

import type { ReactElement } from 'react';

import accounts from '../seed/accounts.json';
import { CopyButton } from './CopyButton';
import { MixerControls } from './MixerControls';
import { OfflineSwitch } from './OfflineSwitch';
import { PedalControls } from './PedalControls';

export function DevPanel(): ReactElement {
  return (
    <aside className="dev-panel">
      <h1>Kvinta preview</h1>
      <p>
        Each tab is a separate phone.{' '}
        <a href="/" target="_blank" rel="noopener">
          Open another
        </a>
      </p>

      <h2>Test logins</h2>
      {accounts.map(account => (
        <section className="dev-panel-row" key={account.email}>
          <h3>
            {account.displayName} <small>{account.role}</small>
          </h3>
          <CopyButton text={account.email} />
          <CopyButton text={account.password} />
        </section>
      ))}

      <h2>Device</h2>
      <OfflineSwitch />
      <PedalControls />
      <MixerControls />
    </aside>
  );
}
