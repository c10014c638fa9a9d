export * from './SyncContext';
export * from './SyncPlaceholder';
export * from './useSyncRefreshControl';
