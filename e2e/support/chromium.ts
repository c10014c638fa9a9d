import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // Phones neither hint glyphs nor antialias them per subpixel.
      '--disable-lcd-text',
      '--font-render-hinting=none',
    ],
  };
}
