import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useFootControllerService } from '../contexts';
import type { FootMapping } from '../service/mappings';

const HIGHLIGHT_DURATION_MS = 250;

/** Names the MIDI control, and highlights it on each press so that the user can test the pedal. */
export function ControlLabel({ mapping }: { mapping: FootMapping }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mapper } = useFootControllerService();
  const [isHighlighted, setIsHighlighted] = useState(false);

  useEffect(
    () => mapper.subscribeToActions(action => setIsHighlighted(action === mapping.action)),
    [mapper, mapping.action],
  );
  useEffect(() => {
    if (!isHighlighted) return undefined;
    const timer = setTimeout(() => setIsHighlighted(false), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHighlighted]);

  return (
    <View style={[styles.label, isHighlighted && styles.highlighted]}>
      <AppText variant="value" color={isHighlighted ? 'background' : 'text'}>
        {t(`footController.controls.${mapping.midiType}`, { number: mapping.number })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: { padding: spacing.xs, marginHorizontal: -spacing.xs, borderRadius: sizes.radius },
  highlighted: { backgroundColor: colors.accent },
}));
