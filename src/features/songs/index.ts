export * from './AnimatedSongIcon';
export * from './BandSongList';
export * from './SongIcon';
export * from './contexts';
export * from './songsService';
export * from './KeyLabel';
export * from './SongPickerSheet';
export * from './SongRow';
