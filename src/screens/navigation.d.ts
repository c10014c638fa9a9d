import type { RootStackParamList } from './routes';

// Gives `useNavigation()` the app's routes without an import from src/screens.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
