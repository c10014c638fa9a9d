import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, ButtonRow, ErrorText } from '../../components';
import { createThemedStyles, sizes, spacing } from '../../theme';

interface ReviewItemProps extends PropsWithChildren {
  label: string;
  name: string;
  explanation: string;
  errorMessage: string | null;
}

/** One change in the review sheet. `children` are its buttons. */
export function ReviewItem({
  label,
  name,
  explanation,
  errorMessage,
  children,
}: ReviewItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.text}>
        <AppText variant="label" color="accent">
          {label}
        </AppText>
        <AppText role="heading" variant="itemTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
        <ErrorText message={errorMessage} />
      </View>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  text: { gap: spacing.xs },
}));
