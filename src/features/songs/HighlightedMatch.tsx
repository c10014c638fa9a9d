import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, fonts } from '../../theme';
import type { SearchMatch } from './search/searchMatch';

/** Nested text: it inherits the font size and color of its parent. */
export function HighlightedMatch({ match }: { match: SearchMatch }): ReactElement {
  const styles = useStyles();
  return (
    <Text style={match.field === 'lyrics' && styles.lyrics}>
      {match.prefix}
      <Text style={styles.highlight}>{match.matchedText}</Text>
      {match.suffix}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  lyrics: { fontFamily: fonts.textItalic },
  highlight: { color: colors.accent, backgroundColor: colors.accentSurface },
}));
