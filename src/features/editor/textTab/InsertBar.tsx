import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatKey, getDiatonicChords } from '../../../chart';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useUser } from '../../auth';
import { PaletteButton } from '../../visualEditor';

interface InsertBarProps {
  chordKey: string;
  /** Receives the chord's English name. */
  onInsertChord: (chord: string) => void;
  onAddSection: () => void;
}

const BUTTON_COUNT = 7;

/** The six triads of `chordKey` in scale order, and the button that adds a section. */
export function InsertBar({ chordKey, onInsertChord, onAddSection }: InsertBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userNotation = useUser(user => user.notation);

  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {getDiatonicChords(chordKey, 'english').map(chord => {
          const name = formatKey(chord, userNotation);
          return (
            <PaletteButton
              key={chord}
              chord={name}
              label={t('editor.insertChord', { chord: name })}
              onPress={() => onInsertChord(chord)}
            />
          );
        })}
        <PaletteButton label={t('editor.addSection')} onPress={onAddSection} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: sizes.screenMargin - 2,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.text,
  },
  // On a narrow phone the row extends into the margins to keep its touch targets.
  buttons: {
    flexDirection: 'row',
    width: '100%',
    minWidth: BUTTON_COUNT * sizes.compactTouchTarget,
  },
}));
