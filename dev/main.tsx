import './preview/base.css';

import { createRoot } from 'react-dom/client';

import { APP_PATH } from './preview/constants';
import { createBrowserPlatform } from './preview/createBrowserPlatform';
import { loadFonts } from './preview/loadFonts';
import { PreviewShell } from './preview/PreviewShell';

const SHELL_MIN_WIDTH_PX = 860;

async function renderPreview(container: HTMLElement): Promise<void> {
  if (location.pathname !== APP_PATH && window.innerWidth >= SHELL_MIN_WIDTH_PX) {
    await loadFonts();
    createRoot(container).render(<PreviewShell />);
    return;
  }

  const [{ App }, platform] = await Promise.all([
    import('../src/app/App'),
    createBrowserPlatform(),
    loadFonts(),
  ]);
  window.kvintaDevice = platform;
  createRoot(container).render(<App platform={platform} />);
}

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id="root"');
await renderPreview(container);
