import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSectionLyrics, setSectionLyrics } from '../../../chart';
import { AppText, AppTextInput, BottomSheet, Button } from '../../../components';
import { layoutStyles, sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { LYRIC_ROW_HEIGHT_PT } from '../metrics';
import { useSheetDraft } from './useSheetDraft';

interface LyricsSheetProps {
  body: string;
  sectionIndex: number;
  title: string;
  isOpen: boolean;
}

/** Every way of closing the sheet applies the text, so nothing typed is lost. */
export function LyricsSheet({ body, sectionIndex, title, isOpen }: LyricsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, editBody, closeSheet } = useEditor();
  const [lyrics, setLyrics] = useSheetDraft(() => getSectionLyrics(body, sectionIndex));

  function applyLyrics(): void {
    if (!isOpen) return;
    closeSheet();
    editBody(currentBody => setSectionLyrics(currentBody, sectionIndex, lyrics, language));
  }

  return (
    <BottomSheet
      title={title}
      layout="fill"
      isOpen={isOpen}
      onClose={applyLyrics}
      footer={<Button label={t('common.done')} onPress={applyLyrics} />}
    >
      <AppText variant="caption" color="textSecondary" style={layoutStyles.screenPadding}>
        {t('visualEditor.lyricsHint')}
      </AppText>
      <AppTextInput
        multiline
        autoFocus
        aria-label={t('visualEditor.lyrics')}
        placeholder={t('visualEditor.lyricsPlaceholder')}
        value={lyrics}
        disableFullscreenUI
        textAlignVertical="top"
        onChangeText={setLyrics}
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    lineHeight: LYRIC_ROW_HEIGHT_PT,
  },
});
