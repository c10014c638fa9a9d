import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SectionRange } from '../../chart';
import { AppText, Button } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { useEditor } from './contexts';
import { DragOverlay } from './drag/DragOverlay';
import { SectionView } from './SectionView';

interface SectionListProps {
  body: string;
  sections: SectionRange[];
  onAddSection: () => void;
}

export function SectionList({ body, sections, onAddSection }: SectionListProps): ReactElement {
  const { t } = useTranslation();
  const { registry, viewportRef, scrollViewProps, refreshLayout } = useEditor().drag;
  const sectionCountRef = useRef(sections.length);
  const lines = body.split('\n');
  const sectionsKey = JSON.stringify(sections);

  // Reordered sections move lines without changing the content size.
  useEffect(refreshLayout, [refreshLayout, sectionsKey]);

  function handleContentSizeChange(width: number, height: number): void {
    scrollViewProps.onContentSizeChange?.(width, height);
    const addedSection = sections[sectionCountRef.current];
    sectionCountRef.current = sections.length;
    if (addedSection && addedSection.contentStart === addedSection.end) {
      scrollViewProps.ref.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollView
        {...scrollViewProps}
        testID="visualEditor"
        onContentSizeChange={handleContentSizeChange}
      >
        <View ref={registry.contentRef} collapsable={false} style={layoutStyles.screenPadding}>
          {sections.map((section, index) => (
            <SectionView
              key={section.id}
              {...section}
              sectionIndex={index}
              content={lines.slice(section.contentStart, section.end).join('\n')}
            />
          ))}
          <View style={styles.footer}>
            <Button
              variant="outlined"
              icon={Plus}
              label={t('editor.addSection')}
              onPress={onAddSection}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {t('visualEditor.usageHint')}
            </AppText>
          </View>
        </View>
      </ScrollView>
      <DragOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged chord is drawn over the palette.
  viewport: { flex: 1, zIndex: 1 },
  footer: { gap: spacing.lg, paddingVertical: spacing.xl },
});
