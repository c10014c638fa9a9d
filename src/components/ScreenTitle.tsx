import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';

interface ScreenTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title of a screen. `children` are the actions beside it. */
export function ScreenTitle({ title, subtitle, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="display" numberOfLines={3} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
});
