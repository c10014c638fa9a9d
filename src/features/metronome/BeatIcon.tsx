import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../components';
import { createThemedStyles, sizes } from '../../theme';
import { useMetronome } from './contexts';

/** During playback the icon mirrors on each beat, above the beat's number in the bar. */
export function BeatIcon(): ReactElement {
  const styles = useStyles();
  const beat = useMetronome(state => state.beat);
  if (!beat) {
    return (
      <View style={styles.container}>
        <Icon source={Metronome} />
      </View>
    );
  }

  const isDownbeat = beat.indexInBar === 0;
  const color = isDownbeat ? 'background' : 'accent';
  return (
    <View style={[styles.container, isDownbeat ? styles.downbeat : styles.otherBeat]}>
      <View style={beat.index % 2 === 1 && styles.mirrored}>
        <Icon source={Metronome} color={color} />
      </View>
      <AppText variant="value" color={color} maxFontSizeMultiplier={1.2}>
        {beat.indexInBar + 1}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  downbeat: { backgroundColor: colors.accent },
  otherBeat: { backgroundColor: colors.accentSurface },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
