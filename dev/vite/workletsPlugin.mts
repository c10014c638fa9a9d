import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';

import packageJson from '../../package.json' with { type: 'json' };

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/preview-worklets');
const PLUGIN_VERSION = packageJson.dependencies['react-native-worklets'];

const APP_FILES = `${ROOT_DIRECTORY}/src/**/*.{ts,tsx}`;
const LIBRARY_FILES =
  /node_modules\/react-native-(gesture-handler|keyboard-controller|sortables)\/.*\.js$/;
// The Babel plugin changes only 'worklet' functions and callbacks of Reanimated and gesture APIs.
const WORKLET_MARKERS = /worklet|reanimated|react-native-gesture-handler/i;

async function transformWorklets(code: string, filename: string): Promise<string> {
  // Loading Babel takes longer than the rest of a cached build.
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    cwd: ROOT_DIRECTORY,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

async function transformWithCache(code: string, filename: string): Promise<string> {
  const cacheKey = JSON.stringify([PLUGIN_VERSION, process.env.NODE_ENV, filename, code]);
  const cachePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(cacheKey).digest('hex'));
  if (existsSync(cachePath)) return readFile(cachePath, 'utf8');

  const output = await transformWorklets(code, filename);
  // Concurrent builds share the cache, so an entry must appear atomically.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, output);
  await rename(temporaryPath, cachePath);
  return output;
}

/** Runs the Babel plugin from which Reanimated learns the dependencies of each worklet. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_FILES, LIBRARY_FILES], code: WORKLET_MARKERS },
      async handler(code, id) {
        return { code: await transformWithCache(code, id), map: null };
      },
    },
  };
}
