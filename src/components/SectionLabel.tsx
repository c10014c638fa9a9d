import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';

/** The heading of a group of ListRows. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.lg + spacing.xs },
});
