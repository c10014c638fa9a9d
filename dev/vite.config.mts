import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './vite/workletsPlugin.mts';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.js', '.mjs'];
// React Native libraries keep their browser implementations in .web files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

export default defineConfig(({ mode }) => {
  const reactNativeGlobals = { __DEV__: String(mode === 'development'), global: 'globalThis' };

  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [createWorkletsPlugin(), react()],
    define: {
      ...reactNativeGlobals,
      'import.meta.env.KVINTA_API_URL': JSON.stringify(
        process.env.KVINTA_API_URL || DEFAULT_API_URL,
      ),
    },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define: reactNativeGlobals },
      },
    },
    server: { port: 5173, strictPort: true },
    // Only tests and benchmarks load the build, and they need readable stack traces.
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
