import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FolderScreen } from '../screens/FolderScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import type { LibraryParamList } from '../screens/routes';
import { SCREEN_OPTIONS } from './stack';

const LibraryStack = createNativeStackNavigator<LibraryParamList>();

export function LibraryNavigator(): ReactElement {
  return (
    <LibraryStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <LibraryStack.Screen name="RootFolders" component={LibraryScreen} />
      <LibraryStack.Screen name="Folder" component={FolderScreen} />
    </LibraryStack.Navigator>
  );
}
