import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../theme';

/** Scrolls the focused field, and the error under it, above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
