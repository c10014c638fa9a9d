export * from './PlaylistEditor';
