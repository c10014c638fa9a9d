export * from './SignOutButton';
export * from './SyncBanner';
