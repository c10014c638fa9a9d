import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ChordLocation, getChordLine, nudgeChord } from '../../../chart';
import { IconButton } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { ChordChip } from '../lines/ChordChip';
import { LyricText } from '../lines/LyricText';

export interface ChordPlacement {
  body: string;
  location: ChordLocation;
}

interface ChordNudgeRowProps {
  label: string;
  placement: ChordPlacement;
  onChange: (placement: ChordPlacement) => void;
}

const CONTEXT_CHARACTERS = 8;

/** Shows the chord above its lyrics, which the sheet may cover, and moves it by one character. */
export function ChordNudgeRow({ label, placement, onChange }: ChordNudgeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, location } = placement;
  const { lyrics, chords } = getChordLine(body, location.lineIndex);
  const offset = chords[location.chordIndex]?.offset ?? 0;
  const precedingText = Array.from(lyrics.slice(0, offset)).slice(-CONTEXT_CHARACTERS).join('');
  const followingText = Array.from(lyrics.slice(offset)).slice(0, CONTEXT_CHARACTERS).join('');

  function renderButton(direction: -1 | 1): ReactElement {
    const nudgedPlacement = nudgeChord(body, location, direction);
    return (
      <IconButton
        variant="outlined"
        icon={direction < 0 ? ChevronLeft : ChevronRight}
        label={t(direction < 0 ? 'visualEditor.nudgeLeft' : 'visualEditor.nudgeRight')}
        isDisabled={!nudgedPlacement}
        onPress={() => onChange(nudgedPlacement ?? placement)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderButton(-1)}
      <View accessible aria-live="polite" style={styles.preview}>
        <LyricText text={precedingText} />
        <View style={styles.caret}>
          <ChordChip label={label} />
          <LyricText text={followingText} />
        </View>
      </View>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  preview: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  caret: { borderLeftWidth: 1, borderLeftColor: colors.accent },
}));
