import FileClock from 'lucide-react-native/icons/file-clock';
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
import { type PlaylistFormOptions, usePlaylistForm } from './usePlaylistForm';

interface PlaylistEditorProps extends PlaylistFormOptions {
  onClose: () => void;
  onSaved: (playlist: Playlist) => void;
  onDeleted: () => void;
}

export function PlaylistEditor({
  onClose,
  onSaved,
  onDeleted,
  ...options
}: PlaylistEditorProps): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylistsService();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { bandId, playlist } = options;
  const { form, editor, content, basePlaylist, hasChanges, draftStatus, deleteDraft } =
    usePlaylistForm(options);
  const discardPrompt = useDiscardPrompt(hasChanges);
  const { isTemplate } = content;
  const editLabel = t(
    isTemplate ? 'playlists.editor.editTemplate' : 'playlists.editor.editPlaylist',
  );

  function finishEditing(leaveScreen: () => void): void {
    deleteDraft();
    discardPrompt.disablePrompt();
    leaveScreen();
  }

  async function writePlaylist(validContent: PlaylistContent): Promise<Playlist> {
    if (!basePlaylist) return playlists.createPlaylist(bandId, validContent);
    // Writing an unchanged playlist could overwrite another member's newer edit.
    return hasChanges ? playlists.updatePlaylist(basePlaylist, validContent) : basePlaylist;
  }

  const saveAction = useAsyncAction(
    form.handleSubmit(
      async details => {
        const savedPlaylist = await writePlaylist({ ...content, ...details });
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
        {draftStatus && hasChanges && (
          <Banner icon={FileClock} message={t(`playlists.editor.draft.${draftStatus}`)} />
        )}
        <DetailsFields form={form} hasDate={!isTemplate} />
        <View style={styles.growing}>
          <SortableSections editor={editor} scrollViewRef={scrollViewRef} />
        </View>
        <FooterButtons>
          <AddSectionButton editor={editor} />
          {!isTemplate && <SaveTemplateButton bandId={bandId} content={content} />}
        </FooterButtons>
      </Animated.ScrollView>
      <ItemOverlays bandId={bandId} editor={editor} />
      <SectionOverlays editor={editor} />
      <DiscardDialog
        prompt={discardPrompt}
        message={t('playlists.editor.discardMessage')}
        onConfirm={() => finishEditing(discardPrompt.confirmLeaving)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
