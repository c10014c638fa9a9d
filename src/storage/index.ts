export * from './documentStore';
export * from './userStorage';
