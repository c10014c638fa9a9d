import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { createThemedStyles, layoutStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  /** Text, or nested text elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A full-width row that applies the screen margin itself. It is a button if it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasSubtitle = Boolean(subtitle);
  const content = (
    <View style={[styles.content, hasSubtitle && styles.twoLineContent]}>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {title}
        </AppText>
        {hasSubtitle && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />}
    </View>
  );

  if (!pressableProps.onPress) {
    return <View style={layoutStyles.screenPadding}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [layoutStyles.screenPadding, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    minHeight: sizes.singleLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  twoLineContent: { minHeight: sizes.row },
  pressed: { backgroundColor: colors.surface },
}));
