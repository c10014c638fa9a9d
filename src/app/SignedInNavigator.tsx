import { type ReactElement, useContext } from 'react';

import { ActiveBandContext } from '../features/bands';
import { AccountScreen } from '../screens/AccountScreen';
import { BandAdminScreen } from '../screens/BandAdminScreen';
import { BandPickerScreen } from '../screens/BandPickerScreen';
import { DownloadsScreen } from '../screens/DownloadsScreen';
import { FootControllerScreen } from '../screens/FootControllerScreen';
import { LiveScreen } from '../screens/LiveScreen';
import { MixerScreen } from '../screens/MixerScreen';
import { PlaylistEditorScreen } from '../screens/PlaylistEditorScreen';
import { PlaylistScreen } from '../screens/PlaylistScreen';
import { PlaylistSongScreen } from '../screens/PlaylistSongScreen';
import { SongEditorScreen } from '../screens/SongEditorScreen';
import { SongScreen } from '../screens/SongScreen';
import { SCREEN_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;
// A horizontal drag turns the page or moves a fader, so it must not also go back.
const HORIZONTAL_DRAG_OPTIONS = { gestureEnabled: false };
const LIVE_OPTIONS = { ...EDITOR_OPTIONS, ...HORIZONTAL_DRAG_OPTIONS };

export function SignedInNavigator(): ReactElement {
  const activeBand = useContext(ActiveBandContext);
  if (!activeBand) {
    return <BandPickerScreen />;
  }
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* A change of band closes every screen of this group. */}
        <Stack.Group navigationKey={activeBand.id}>
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="BandAdmin" component={BandAdminScreen} />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Screen name="Mixer" component={MixerScreen} options={HORIZONTAL_DRAG_OPTIONS} />
          <Stack.Screen name="FootController" component={FootControllerScreen} />
          <Stack.Screen name="Live" component={LiveScreen} options={LIVE_OPTIONS} />
          <Stack.Screen name="Playlist" component={PlaylistScreen} />
          <Stack.Screen
            name="PlaylistEditor"
            component={PlaylistEditorScreen}
            options={EDITOR_OPTIONS}
          />
          <Stack.Screen
            name="PlaylistSong"
            component={PlaylistSongScreen}
            options={HORIZONTAL_DRAG_OPTIONS}
          />
          <Stack.Screen name="Song" component={SongScreen} />
          <Stack.Screen name="SongEditor" component={SongEditorScreen} options={EDITOR_OPTIONS} />
        </Stack.Group>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
