import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { showToast } from '../../components';
import { opacities, sizes } from '../../theme';
import { BeatIcon } from './BeatIcon';
import { useMetronome, useMetronomeService } from './contexts';
import type { MetronomeSong } from './metronomeService';
import { MetronomeSheet } from './MetronomeSheet';

/** Opens the metronome, and attaches `song` to it while the screen is focused. */
export function MetronomeButton({ song }: { song: MetronomeSong }): ReactElement {
  const { t } = useTranslation();
  const { attachSong } = useMetronomeService();
  const isPlaying = useMetronome(state => state.isPlaying);
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, bpm, timeSignature } = song;

  useEffect(() => {
    if (!isFocused) return undefined;
    return attachSong({ id, bpm, timeSignature }, () => {
      // An open sheet would cover the toast.
      setIsSheetOpen(false);
      showToast(t('metronome.startFailed'));
    });
  }, [attachSong, bpm, id, isFocused, t, timeSignature]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'metronome.playing' : 'metronome.title')}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <BeatIcon />
      </Pressable>
      <MetronomeSheet
        song={song}
        isOpen={isSheetOpen && isFocused}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.compactTouchTarget, height: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
});
