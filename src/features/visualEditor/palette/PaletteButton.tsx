import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { layoutStyles, opacities } from '../../../theme';
import { PaletteKey } from './PaletteKey';

interface PaletteButtonProps {
  label: string;
  chord?: string;
  onPress: () => void;
}

export function PaletteButton({ label, chord, onPress }: PaletteButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [layoutStyles.fill, pressed && styles.pressed]}
    >
      <PaletteKey chord={chord} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
