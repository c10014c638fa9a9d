import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertNotation, formatKey, isValidBracketContent } from '../../../chart';
import { BottomSheet, Button } from '../../../components';
import { useEditor } from '../contexts';
import { ChordFields } from './ChordFields';
import { useSheetDraft } from './useSheetDraft';

/** Builds a chord that the palette does not have. */
export function NewChordSheet({
  songKey,
  isOpen,
}: {
  songKey: string;
  isOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { songNotation, userNotation, selectChord, closeSheet } = useEditor();
  const [text, setText] = useSheetDraft(() => formatKey(songKey, userNotation));
  const label = text.trim();

  function submitChord(): void {
    closeSheet();
    const content = convertNotation(label, userNotation, songNotation);
    selectChord({ type: 'chord', label, content, source: null });
  }

  return (
    <BottomSheet
      title={t('visualEditor.otherChord')}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={
        <Button
          label={t('editor.insertChord', { chord: label })}
          isDisabled={!isValidBracketContent(label)}
          onPress={submitChord}
        />
      }
    >
      <ChordFields text={text} songKey={songKey} onChange={setText} />
    </BottomSheet>
  );
}
