import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseDirective, type SectionRange } from '../../chart';
import { TextButton } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { useEditor } from './contexts';
import { createViewRef } from './drag/layoutRegistry';
import { DirectiveLine } from './lines/DirectiveLine';
import { LyricLine } from './lines/LyricLine';
import { SectionHeader } from './SectionHeader';

interface SectionViewProps extends SectionRange {
  sectionIndex: number;
  /** The section's lines after its tag. */
  content: string;
}

export const SectionView = memo(function SectionView({
  sectionIndex,
  content,
  ...section
}: SectionViewProps): ReactElement {
  const { t } = useTranslation();
  const { drag, openSheet } = useEditor();
  const [isExpanded, setIsExpanded] = useState(true);
  const lines = section.contentStart < section.end ? content.split('\n') : [];

  function renderLine(text: string, index: number): ReactElement {
    const directive = parseDirective(text);
    if (directive) return <DirectiveLine key={index} {...directive} />;
    return <LyricLine key={index} text={text} lineIndex={section.contentStart + index} />;
  }

  return (
    <View
      ref={section.hasTag ? createViewRef(drag.registry.sections, sectionIndex) : null}
      collapsable={false}
      testID="editorSection"
    >
      <SectionHeader
        name={section.name || t('visualEditor.unnamedSection')}
        sectionIndex={sectionIndex}
        lineCount={lines.filter(line => line.trim() !== '' && !parseDirective(line)).length}
        canMove={section.hasTag}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
      />
      {isExpanded && lines.map(renderLine)}
      {isExpanded && (
        <View style={styles.footer}>
          <View style={layoutStyles.fill}>
            <LyricLine isNewLine text="" lineIndex={section.end} />
          </View>
          <View style={styles.lyricsButton}>
            <TextButton
              label={t('visualEditor.editLyrics')}
              onPress={() => openSheet({ type: 'lyrics', sectionIndex })}
            />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  lyricsButton: { marginTop: spacing.sm },
});
