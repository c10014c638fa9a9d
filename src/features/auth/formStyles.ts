import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const formStyles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
