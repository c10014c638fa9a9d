import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatKey, getDiatonicChords, getSemitoneShift } from '../../chart';
import { AppText, Icon } from '../../components';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useUser } from '../auth';
import { InsertButton } from './InsertButton';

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
  const chords = getDiatonicChords(chordKey, 'english').sort(
    (left, right) => getSemitoneShift(chordKey, left) - getSemitoneShift(chordKey, right),
  );

  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {chords.map(chord => {
          const name = formatKey(chord, userNotation);
          return (
            <InsertButton
              key={chord}
              label={t('editor.insertChord', { chord: name })}
              onPress={() => onInsertChord(chord)}
            >
              <AppText
                variant="chord"
                color="accent"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.chord}
              >
                {name}
              </AppText>
            </InsertButton>
          );
        })}
        <InsertButton label={t('editor.addSection')} onPress={onAddSection}>
          <Icon source={Plus} size={sizes.smallIcon} />
        </InsertButton>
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
  chord: { fontSize: 15 },
  // On a narrow phone the row extends into the margins to keep its touch targets.
  buttons: {
    flexDirection: 'row',
    width: '100%',
    minWidth: BUTTON_COUNT * sizes.compactTouchTarget,
  },
}));
