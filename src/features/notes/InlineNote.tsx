import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import type { Note } from '../../api';
import { AppText, Icon } from '../../components';
import { layoutStyles, opacities, sizes, spacing } from '../../theme';
import { useUser } from '../auth';
import type { ChartNotes } from './useChartNotes';

interface InlineNoteProps {
  note: Note;
  /** The line that the note is shown under, or null among the song's notes. */
  lineIndex: number | null;
  onPress: ChartNotes['openNote'];
}

const MIN_FONT_SIZE = 12;
const FONT_SIZE_RATIO = 0.8;
const LINE_HEIGHT_RATIO = 1.52;
const MAX_TAP_DISTANCE_PT = 16;

/** A note inside the chart. It scales with the lyrics. */
export const InlineNote = memo(function InlineNote({
  note,
  lineIndex,
  onPress,
}: InlineNoteProps): ReactElement {
  const { t } = useTranslation();
  const textSize = useUser(user => user.textSize);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(textSize * FONT_SIZE_RATIO));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  // The padding makes a full touch target, and the negative margin keeps the chart compact.
  const paddingVertical = Math.max(
    spacing.xs,
    Math.ceil((sizes.compactTouchTarget - lineHeight) / 2),
  );
  const targetStyle = { paddingVertical, marginVertical: spacing.xs - paddingVertical };
  const isLineRemoved = lineIndex === null && note.lineIndex !== null;
  const pressStartXRef = useRef(0);

  // A horizontal swipe never leaves the full-width note, so Pressable can report it as a press.
  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartXRef.current) > MAX_TAP_DISTANCE_PT;
    if (!isSwipe) onPress(lineIndex, note);
  }

  return (
    <Pressable
      testID={lineIndex === null ? 'songNote' : 'lineNote'}
      role="button"
      accessibilityHint={t('notes.editHint')}
      onPressIn={({ nativeEvent }) => (pressStartXRef.current = nativeEvent.pageX)}
      onPress={handlePress}
      style={({ pressed }) => [styles.note, targetStyle, pressed && styles.pressed]}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon source={Lock} color="textSecondary" size={fontSize - 1} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="note" color="textSecondary" style={{ fontSize, lineHeight }}>
          {note.text}
        </AppText>
        {isLineRemoved && (
          <AppText variant="caption" color="textTertiary" numberOfLines={2}>
            {t('notes.removedLineQuote', { lineText: note.lineText })}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  pressed: { opacity: opacities.pressed },
  icon: { justifyContent: 'center' },
});
