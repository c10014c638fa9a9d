export * from './DisplaySettings';
export * from './DeleteAccountButton';
