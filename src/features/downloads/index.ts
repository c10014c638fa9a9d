export { DownloadsContext, useDownloadCount } from './contexts';
export * from './DownloadButton';
export * from './DownloadIndicator';
export * from './DownloadList';
export * from './downloadsService';
export * from './DownloadSwitchRow';
