import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Songs: undefined;
  Playlists: undefined;
  Library: undefined;
  Settings: undefined;
};

export type LibraryParamList = {
  RootFolders: undefined;
  Folder: { folderId: string };
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string; isMigratedAccount: boolean };
  Tabs: undefined;
  Account: undefined;
  BandAdmin: undefined;
  Downloads: undefined;
  FootController: undefined;
  Mixer: undefined;
  /** Shows the session that the device has joined. */
  Live: undefined;
  Playlist: { playlistId: string };
  /** Creates a playlist if `playlistId` is absent, as a copy of `templateId` if that is given. */
  PlaylistEditor: { playlistId?: string; templateId?: string };
  PlaylistSong: { playlistId: string; itemId: string };
  Song: { songId: string };
  /** Creates a song in the active band if `songId` is absent. */
  SongEditor: { songId?: string };
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type LibraryScreenProps<Route extends keyof LibraryParamList> = NativeStackScreenProps<
  LibraryParamList,
  Route
>;
