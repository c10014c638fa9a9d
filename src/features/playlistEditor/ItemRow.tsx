import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { PlaylistItem } from '../../api';
import { AppText, Icon, IconButton } from '../../components';
import { createThemedStyles, opacities, sizes, spacing } from '../../theme';
import { useSong } from '../songs';
import { ItemKeyButton } from './ItemKeyButton';
import { MOVES } from './moveActions';
import { removeItem } from './sectionEdits';
import type { SectionsEditor } from './useSectionsEditor';

interface ItemRowProps {
  item: PlaylistItem;
  editor: SectionsEditor;
}

export function ItemRow({ item, editor }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const song = useSong(item.songId);
  const title = song?.title ?? t('playlists.deletedSong.title');

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
    if (move) editor.moveItem(item.id, move.offset);
  }

  return (
    <View testID="editorItem" style={styles.row}>
      <Sortable.Handle>
        <View testID="dragHandle" style={styles.handle}>
          <Icon source={GripVertical} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        accessibilityActions={MOVES.map(({ name }) => ({
          name,
          label: t(`playlists.editor.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => editor.openOverlay('itemMenu', item.id)}
        style={({ pressed }) => [styles.title, pressed && styles.pressed]}
      >
        <AppText variant="itemTitle" color={song ? 'text' : 'textTertiary'} numberOfLines={2}>
          {title}
        </AppText>
      </Pressable>
      {song && (
        <ItemKeyButton
          item={item}
          song={song}
          onPress={() => editor.openOverlay('itemKey', item.id)}
        />
      )}
      <IconButton
        icon={X}
        iconSize={sizes.smallIcon}
        color="textSecondary"
        label={t('playlists.editor.removeSong', { title })}
        onPress={() => editor.setSections(removeItem(editor.sections, item.id))}
      />
      <View style={styles.separator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    backgroundColor: colors.background,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.singleLineRow,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    flex: 1,
    minHeight: sizes.singleLineRow,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    height: sizes.borderWidth,
    backgroundColor: colors.border,
  },
}));
