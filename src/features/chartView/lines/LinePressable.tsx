import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { usePlatform } from '../../../platform';
import { opacities } from '../../../theme';

interface LinePressableProps extends PropsWithChildren {
  /** The line takes the touch from its section, so it must handle the section's tap too. */
  onPress: () => void;
  onAddNote: () => void;
}

const ADD_NOTE_ACTION = 'addNote';
// A scroll or a swipe starts within this time, so it does not dim the line.
const PRESS_DELAY_MS = 150;
const LONG_PRESS_DELAY_MS = 350;

export function LinePressable({ onPress, onAddNote, children }: LinePressableProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  return (
    <Pressable
      tabIndex={-1}
      accessibilityActions={[{ name: ADD_NOTE_ACTION, label: t('notes.addLineNote') }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === ADD_NOTE_ACTION) onAddNote();
      }}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={onPress}
      onLongPress={() => {
        haptics.trigger('impact');
        onAddNote();
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
