import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { PlaylistSection } from '../../api';
import { AppText, Icon } from '../../components';
import { createThemedStyles, sizes, spacing } from '../../theme';
import type { SectionsEditor } from './useSectionsEditor';

interface AddSongsButtonProps {
  section: PlaylistSection;
  editor: SectionsEditor;
}

export function AddSongsButton({ section, editor }: AddSongsButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t('playlists.editor.addSongsTo', { name: section.name })}
      onPress={() => editor.openOverlay('songPicker', section.id)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon source={Plus} color="textSecondary" size={sizes.smallIcon} />
      <AppText color="textSecondary">{t('playlists.addSongs')}</AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
  },
  pressed: { backgroundColor: colors.surface },
}));
