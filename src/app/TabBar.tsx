import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folder from 'lucide-react-native/icons/folder';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Icon } from '../components';
import type { TabParamList } from '../screens/routes';
import { createThemedStyles, layoutStyles, opacities, sizes, spacing } from '../theme';

const TABS = {
  Songs: { icon: Music, labelKey: 'songs.title' },
  Playlists: { icon: ListMusic, labelKey: 'playlists.title' },
  Library: { icon: Folder, labelKey: 'library.title' },
  Settings: { icon: Settings2, labelKey: 'settings.title' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }): void {
    // A stack inside the tab listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layoutStyles.contentWidth, styles.tabs]}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textTertiary';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon source={icon} color={color} />
              <AppText variant="value" color={color} allowFontScaling={false} style={styles.label}>
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pressed: { opacity: opacities.pressed },
  label: { fontSize: 11, letterSpacing: 0.3 },
}));
