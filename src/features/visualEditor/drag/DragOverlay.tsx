import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { CHORD_ROW_HEIGHT_PT, LYRIC_ROW_HEIGHT_PT, MAX_CHORD_FONT_SCALE } from '../metrics';

const CARET_WIDTH_PT = 2;
const CARET_HEIGHT_PT = CHORD_ROW_HEIGHT_PT + LYRIC_ROW_HEIGHT_PT;
const SHADOW = '0 4px 12px rgba(0, 0, 0, 0.28)';

/** The dragged item and a marker at its target. Covers the viewport. */
export function DragOverlay(): ReactElement | null {
  const styles = useStyles();
  const drag = useStore(useEditor().drag.store, state => state.drag);
  if (!drag) return null;
  const { item, pointer, target, scrollOffset } = drag;

  if (item.type === 'section') {
    return (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, styles.clipped]}>
        {target?.type === 'section' && (
          <View testID="dropMarker" style={[styles.divider, { top: target.y - scrollOffset }]} />
        )}
        <View style={[styles.section, { top: pointer.y - sizes.touchTarget / 2 }]}>
          <AppText variant="heading" numberOfLines={1}>
            {item.label}
          </AppText>
        </View>
      </View>
    );
  }

  const rect = target?.type === 'cell' ? target.rect : null;
  const left = rect ? rect.x - CARET_WIDTH_PT : pointer.x - spacing.lg;
  const bottom = rect ? rect.y + rect.height - scrollOffset : pointer.y;
  const top = Math.min(bottom, pointer.y) - CARET_HEIGHT_PT;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {/* The spacer shrinks near the right edge, which keeps the whole chord on the screen. */}
      <View style={[styles.chordRow, { top }]}>
        <View style={[styles.spacer, { width: Math.max(0, left) }]} />
        <View style={styles.chord}>
          <AppText variant="chord" color="background" maxFontSizeMultiplier={MAX_CHORD_FONT_SCALE}>
            {item.label}
          </AppText>
        </View>
      </View>
      {rect && (
        <View testID="dropMarker" style={[styles.caret, { left, top, height: bottom - top }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
  caret: { position: 'absolute', width: CARET_WIDTH_PT, backgroundColor: colors.accent },
  chordRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  spacer: { flexShrink: 1 },
  chord: {
    height: CHORD_ROW_HEIGHT_PT - 2,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.accent,
    boxShadow: SHADOW,
  },
  divider: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    height: CARET_WIDTH_PT,
    backgroundColor: colors.accent,
  },
  section: {
    position: 'absolute',
    left: spacing.xxxl,
    right: spacing.xxxl,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.borderWidth,
    borderColor: colors.text,
    backgroundColor: colors.background,
    boxShadow: SHADOW,
  },
}));
