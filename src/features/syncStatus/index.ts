export * from './contexts';
export * from './SyncPlaceholder';
export * from './useSyncRefreshControl';
