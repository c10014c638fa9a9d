import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../components';
import { sizes, spacing } from '../../theme';

export function FooterButtons({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
