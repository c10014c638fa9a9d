import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKey } from '../../chart';
import { AppText, BottomSheet, Button } from '../../components';
import { usePlatform } from '../../platform';
import { useUser } from '../auth';
import { KeyPicker } from '../chartView';
import { getBandKey } from '../playlists';
import { useSong } from '../songs';
import { findItem, setKeyOverride } from './sectionEdits';
import type { SectionsEditor } from './useSectionsEditor';

export function ItemKeySheet({ editor }: { editor: SectionsEditor }): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const notation = useUser(user => user.notation);
  const item = findItem(editor.sections, editor.targetId);
  const song = useSong(item?.songId);
  const sheetProps = editor.getOverlayProps('itemKey');
  if (!item || !song) return null;

  function applyOverride(keyOverride: string | null): void {
    haptics.trigger('selection');
    editor.setSections(setKeyOverride(editor.sections, editor.targetId, keyOverride));
    sheetProps.onClose();
  }

  const footer = (
    <>
      <Button
        variant="outlined"
        label={t('chartView.resetKey', { key: formatKey(song.key, notation) })}
        isDisabled={item.keyOverride === null}
        onPress={() => applyOverride(null)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('playlists.editor.keyHint')}
      </AppText>
    </>
  );

  return (
    <BottomSheet {...sheetProps} layout="rows" title={song.title} footer={footer}>
      <View style={styles.picker}>
        <KeyPicker
          selectedKey={getBandKey(item, song)}
          writtenKey={song.key}
          notation={notation}
          onSelect={key => applyOverride(key === song.key ? null : key)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Leaves seven 44 pt keys on a 320 pt screen.
  picker: { paddingHorizontal: 6 },
});
