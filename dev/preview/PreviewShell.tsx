import './shell.css';

import type { ReactElement } from 'react';

import { DevPanel } from './DevPanel';
import { PhoneFrame } from './PhoneFrame';

export function PreviewShell(): ReactElement {
  return (
    <main className="shell">
      <PhoneFrame />
      <DevPanel />
    </main>
  );
}
