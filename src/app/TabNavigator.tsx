import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PlaylistsScreen } from '../screens/PlaylistsScreen';
import type { TabParamList } from '../screens/routes';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SongsScreen } from '../screens/SongsScreen';
import { LibraryNavigator } from './LibraryNavigator';
import { SCREEN_OPTIONS } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Songs" component={SongsScreen} />
      <Tabs.Screen name="Playlists" component={PlaylistsScreen} />
      <Tabs.Screen name="Library" component={LibraryNavigator} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
