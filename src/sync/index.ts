export * from './bandReplica';
export * from './collection';
export * from './personalReplica';
export * from './pushEdits';
export * from './syncedContent';
export * from './syncQueue';
export * from './syncScheduler';
export type * from './types';
