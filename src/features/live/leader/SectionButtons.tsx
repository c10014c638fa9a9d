import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Pressable, ScrollView } from 'react-native';

import type { Song } from '../../../api';
import { AppText } from '../../../components';
import { createThemedStyles, layoutStyles, opacities, sizes, spacing } from '../../../theme';
import { listSongSections } from '../service/positions';

interface SectionButtonsProps {
  song: Song | undefined;
  activeSectionId: string | null;
  onSelect: (sectionId: string) => void;
}

/** Keeps the active section centered, so that the next one is within reach. */
export function SectionButtons({
  song,
  activeSectionId,
  onSelect,
}: SectionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sections = useMemo(() => listSongSections(song), [song]);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centersById, setCentersById] = useState<Record<string, number>>({});
  const activeCenter = centersById[activeSectionId ?? ''] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeCenter - viewportWidth / 2) });
  }, [activeCenter, viewportWidth]);

  function setCenter(sectionId: string, { x, width }: LayoutRectangle): void {
    setCentersById(centers => ({ ...centers, [sectionId]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
    >
      {sections.map(({ id, name }) => {
        const isActive = id === activeSectionId;
        return (
          <Pressable
            key={id}
            role="button"
            accessibilityState={{ selected: isActive }}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => setCenter(id, nativeEvent.layout)}
            style={({ pressed }) => [
              styles.button,
              isActive && styles.active,
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant="button"
              color={isActive ? 'background' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {name || t('live.unnamedSection')}
            </AppText>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, gap: 6 },
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  name: { maxWidth: 140, fontSize: 13 },
}));
