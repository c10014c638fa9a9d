import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, fonts } from '../../../theme';
import { LYRIC_ROW_HEIGHT_PT } from '../metrics';

interface LyricTextProps {
  text: string;
  isActive?: boolean;
}

export function LyricText({ text, isActive = false }: LyricTextProps): ReactElement {
  const styles = useStyles();
  // Native text layout gives no width to a trailing space and no height to an empty text.
  const visibleText = text.replace(/\s+/g, '\u00a0') || '\u00a0';
  return <Text style={[styles.lyric, isActive && styles.active]}>{visibleText}</Text>;
}

const useStyles = createThemedStyles(colors => ({
  lyric: {
    fontFamily: fonts.text,
    fontSize: 19,
    lineHeight: LYRIC_ROW_HEIGHT_PT,
    color: colors.text,
    userSelect: 'none',
  },
  active: { color: colors.accent, backgroundColor: colors.accentSurface },
}));
