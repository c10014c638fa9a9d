import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, getLoopbackUrl, type RunningService, startServer } from './server';

const VITE_CONFIG_PATH = path.resolve(__dirname, '../../dev/vite.config.mts');
const PROJECTOR_CONFIG_PATH = path.resolve(__dirname, '../../projector/vite.config.mts');

async function buildProjector(): Promise<void> {
  const { build } = await import('vite');
  // A server that is already running may be serving the existing files.
  await build({
    configFile: PROJECTOR_CONFIG_PATH,
    logLevel: 'warn',
    build: { emptyOutDir: false },
  });
}

/** Builds the preview for KVINTA_API_URL into a temporary directory and serves it. */
async function startPreview(): Promise<RunningService> {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'kvinta-preview-'));
  const config = { configFile: VITE_CONFIG_PATH, logLevel: 'warn', build: { outDir } } as const;
  const deleteOutput = (): Promise<void> => rm(outDir, { recursive: true, force: true });

  try {
    await build(config);
    const port = await findFreePort();
    const server = await preview({ ...config, preview: { host: '127.0.0.1', port } });
    return { url: getLoopbackUrl(port), stop: () => server.close().then(deleteOutput) };
  } catch (error) {
    await deleteOutput();
    throw error;
  }
}

/**
 * Starts a server and a built preview, and sets KVINTA_API_URL and KVINTA_PREVIEW_URL for the other
 * helpers. Resolves with a function that stops both.
 */
export async function startServerAndPreview(): Promise<() => Promise<void>> {
  await buildProjector();
  const port = await findFreePort();
  process.env.KVINTA_API_URL = getLoopbackUrl(port);
  const services = [startServer({ port }), startPreview()] as const;

  async function stopServices(): Promise<void> {
    await Promise.allSettled(services.map(async service => (await service).stop()));
  }

  try {
    const [, preview] = await Promise.all(services);
    process.env.KVINTA_PREVIEW_URL = preview.url;
    return stopServices;
  } catch (error) {
    await stopServices();
    throw error;
  }
}
