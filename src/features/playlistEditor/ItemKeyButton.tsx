import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlaylistItem, Song } from '../../api';
import { formatKey } from '../../chart';
import { AppText } from '../../components';
import { createThemedStyles, opacities, sizes } from '../../theme';
import { useUser } from '../auth';
import { getBandKey } from '../playlists';

interface ItemKeyButtonProps {
  item: PlaylistItem;
  song: Song;
  onPress: () => void;
}

export function ItemKeyButton({ item, song, onPress }: ItemKeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = useUser(user => user.notation);
  const key = formatKey(getBandKey(item, song), notation);
  const hasOverride = item.keyOverride !== null;
  const writtenKeyHint = t('chartView.writtenIn', { key: formatKey(song.key, notation) });

  return (
    <Pressable
      role="button"
      aria-label={t('playlists.editor.songKey', { title: song.title, key })}
      accessibilityHint={hasOverride ? writtenKeyHint : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.box, hasOverride && styles.overrideBox]}>
        <AppText variant="chord" color={hasOverride ? 'accent' : 'textSecondary'}>
          {key}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  box: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: 6,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  overrideBox: { borderColor: colors.accent },
}));
