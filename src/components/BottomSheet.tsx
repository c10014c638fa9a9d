import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layoutStyles, sizes, spacing } from '../theme';
import { BottomSheetHandle } from './BottomSheetHandle';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  /**
   * `padded` scrolls inside the screen margin. `rows` scrolls without a margin, for ListRows.
   * `fill` takes the full height and leaves scrolling to the content.
   */
  layout?: 'padded' | 'rows' | 'fill';
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  layout = 'padded',
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));
  const insetStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  const isFilling = layout === 'fill';

  useEffect(() => {
    if (isOpen) {
      dragOffset.set(0);
    }
  }, [dragOffset, isOpen]);

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      onClose={onClose}
      progress={progress}
      justifyContent="flex-end"
    >
      <Animated.View
        style={[
          layoutStyles.contentWidth,
          styles.sheet,
          isFilling && styles.filling,
          insetStyle,
          slideStyle,
        ]}
      >
        <BottomSheetHandle title={title} dragOffset={dragOffset} onDismiss={onClose} />
        <IconButton icon={X} label={t('common.close')} onPress={onClose} style={styles.close} />
        {isFilling ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'padded' && layoutStyles.screenPadding}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.text,
    backgroundColor: colors.background,
  },
  filling: { flexGrow: 1, flexBasis: 0 },
  close: { position: 'absolute', top: 21, right: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.lg },
}));
