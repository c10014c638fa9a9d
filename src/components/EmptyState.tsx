import type { PropsWithChildren, ReactElement } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { sizes, spacing, useColors } from '../theme';
import { getDotsPath } from '../utils/chromaticCircle';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconSource;
  title: string;
  message: string;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** On a shorter screen the illustration would push the buttons out of view. */
const MIN_HEIGHT_FOR_FULL_SIZE = 660;
const DOTS_PATH = getDotsPath(53);

/** Fills its parent with an empty, error or no-permission state. `children` are its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  refreshControl,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View aria-hidden style={[styles.illustration, isCompact && styles.compactIllustration]}>
        <Svg viewBox="-56 -56 112 112" style={StyleSheet.absoluteFill}>
          <Path d={DOTS_PATH} stroke={colors.borderStrong} strokeWidth={3} strokeLinecap="round" />
        </Svg>
        <Icon source={icon} size={isCompact ? sizes.icon : 34} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  illustration: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  compactIllustration: { width: 56, height: 56, marginBottom: spacing.sm },
  message: { maxWidth: 300, marginTop: spacing.sm },
  actions: { width: '100%', maxWidth: 400, gap: spacing.md, marginTop: spacing.xl },
});
