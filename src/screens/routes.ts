import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  Home: undefined;
  Song: { songId: string };
  /** Creates a song in the active band if `songId` is absent. */
  SongEditor: { songId?: string };
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
