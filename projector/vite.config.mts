import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/projector/',
  build: {
    outDir: '../server/kvinta/projector/static',
    emptyOutDir: true,
    // The page's Content-Security-Policy allows no data: URL.
    assetsInlineLimit: 0,
  },
});
