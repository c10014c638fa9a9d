import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import type { Playlist } from '../../api';
import {
  Banner,
  Button,
  DiscardDialog,
  Screen,
  ScreenHeader,
  useAsyncAction,
  useDiscardPrompt,
} from '../../components';
import { FooterButtons, type PlaylistContent, usePlaylistsService } from '../playlists';
import { AddSectionButton } from './AddSectionButton';
import { DeletePlaylistButton } from './DeletePlaylistButton';
import { DetailsFields } from './DetailsFields';
import { ItemOverlays } from './ItemOverlays';
import { SaveTemplateButton } from './SaveTemplateButton';
import { SectionOverlays } from './SectionOverlays';
import { SortableSections } from './SortableSections';
import { usePlaylistForm } from './usePlaylistForm';

interface PlaylistEditorProps {
  bandId: string;
  /** The playlist as it was when the editor opened. Without it, the editor creates one. */
  playlist?: Playlist;
  /** The playlist whose name and sections a new playlist starts with. */
  template?: Playlist;
  onClose: () => void;
  onSaved: (playlist: Playlist) => void;
  onDeleted: () => void;
}

export function PlaylistEditor({
  bandId,
  playlist,
  template,
  onClose,
  onSaved,
  onDeleted,
}: PlaylistEditorProps): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylistsService();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { form, editor, hasChanges, getContent } = usePlaylistForm(playlist, template);
  const discardPrompt = useDiscardPrompt(hasChanges);
  const isTemplate = playlist?.isTemplate ?? false;
  const editLabel = t(
    isTemplate ? 'playlists.editor.editTemplate' : 'playlists.editor.editPlaylist',
  );

  function finishEditing(leaveScreen: () => void): void {
    discardPrompt.disablePrompt();
    leaveScreen();
  }

  async function writePlaylist(content: PlaylistContent): Promise<Playlist> {
    if (!playlist) return playlists.createPlaylist(bandId, content);
    // Writing an unchanged playlist could overwrite another member's newer edit.
    return hasChanges ? playlists.updatePlaylist(playlist, content) : playlist;
  }

  const saveAction = useAsyncAction(
    form.handleSubmit(
      async details => {
        const savedPlaylist = await writePlaylist({ ...getContent(), ...details });
        finishEditing(() => onSaved(savedPlaylist));
      },
      () => scrollViewRef.current?.scrollTo({ y: 0 }),
    ),
  );

  return (
    <Screen>
      <ScreenHeader
        variant="close"
        label={playlist ? editLabel : t('playlists.newPlaylist')}
        onBack={onClose}
      >
        {playlist && (
          <DeletePlaylistButton playlist={playlist} onDeleted={() => finishEditing(onDeleted)} />
        )}
        <Button
          isCompact
          label={t('common.save')}
          isLoading={saveAction.isPending}
          onPress={saveAction.execute}
        />
      </ScreenHeader>
      {saveAction.errorMessage !== null && (
        <Banner tone="error" message={saveAction.errorMessage} />
      )}
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.growing}
      >
        <DetailsFields form={form} hasDate={!isTemplate} />
        <View style={styles.growing}>
          <SortableSections editor={editor} scrollViewRef={scrollViewRef} />
        </View>
        <FooterButtons>
          <AddSectionButton editor={editor} />
          {!isTemplate && <SaveTemplateButton bandId={bandId} getContent={getContent} />}
        </FooterButtons>
      </Animated.ScrollView>
      <ItemOverlays bandId={bandId} editor={editor} />
      <SectionOverlays editor={editor} />
      <DiscardDialog prompt={discardPrompt} message={t('playlists.editor.discardMessage')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
