export * from './AnimatedSongIcon';
export * from './BandSongList';
export * from './SongIcon';
export * from './SongsContext';
export * from './songsService';
