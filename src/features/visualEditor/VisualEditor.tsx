import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { detectLyricsLanguage, getSectionRanges, type Notation } from '../../chart';
import { Button, EmptyState } from '../../components';
import { useLanguage } from '../../i18n';
import { useUser } from '../auth';
import { EditorContext } from './contexts';
import { ChordPalette } from './palette/ChordPalette';
import { SectionList } from './SectionList';
import { EditorSheets } from './sheets/EditorSheets';
import { useEditorController } from './useEditorController';

interface VisualEditorProps {
  body: string;
  songKey: string;
  songNotation: Notation;
  /** Called once for each edit, and never without one. */
  onChange: (body: string) => void;
  onAddSection: () => void;
}

export function VisualEditor({
  body,
  songKey,
  songNotation,
  onChange,
  onAddSection,
}: VisualEditorProps): ReactElement {
  const { t } = useTranslation();
  const userLanguage = useLanguage();
  const userNotation = useUser(user => user.notation);
  const controller = useEditorController(body, onChange);
  const sections = useMemo(() => getSectionRanges(body), [body]);
  const language = useMemo(() => detectLyricsLanguage(body, userLanguage), [body, userLanguage]);
  const editor = useMemo(
    () => ({ ...controller, language, songNotation, userNotation }),
    [controller, language, songNotation, userNotation],
  );

  return (
    <EditorContext value={editor}>
      {sections.length === 0 ? (
        <EmptyState
          icon={ListMusic}
          title={t('visualEditor.emptyTitle')}
          message={t('visualEditor.emptyMessage')}
        >
          <Button
            variant="outlined"
            icon={Plus}
            label={t('editor.addSection')}
            onPress={onAddSection}
          />
        </EmptyState>
      ) : (
        <>
          <SectionList body={body} sections={sections} onAddSection={onAddSection} />
          <ChordPalette body={body} songKey={songKey} />
        </>
      )}
      <EditorSheets body={body} songKey={songKey} sections={sections} />
    </EditorContext>
  );
}
