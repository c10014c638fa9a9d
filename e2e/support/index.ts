export { expect } from '@playwright/test';

export * from './api';
export { setConnected, setForeground } from './device';
export { test } from './fixtures';
export { startServer } from './server';
