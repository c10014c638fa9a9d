import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';

interface SectionHeadingProps {
  name: string;
  isActive: boolean;
}

export const MIN_HEADING_HEIGHT_PT = 40;

export function SectionHeading({ name, isActive }: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="label"
        color={isActive ? 'accent' : 'textSecondary'}
        style={styles.name}
      >
        {name}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    minHeight: MIN_HEADING_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg + spacing.xs,
    paddingBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
  rule: { flexGrow: 1, height: sizes.borderWidth, backgroundColor: colors.border },
}));
