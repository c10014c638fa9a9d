export * from './documentStore';
export * from './durableStore';
export * from './userStorage';
