import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createThemedStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { SheetProps } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { useAsyncAction } from './useAsyncAction';
import { useValueWhileOpen } from './useValueWhileOpen';

interface ConfirmDialogProps extends SheetProps {
  title: string;
  /** A destructive dialog names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  isOpen,
  onClose,
  onConfirm,
  ...contentProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useValueWhileOpen(isOpen, contentProps);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const { execute, isPending, errorMessage, clearError } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  useEffect(clearError, [clearError, isOpen]);

  return (
    <Overlay
      isOpen={isOpen}
      label={content.title}
      onClose={onClose}
      progress={progress}
      justifyContent="center"
    >
      <Animated.View style={[styles.dialog, fadeStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="title">
            {content.title}
          </AppText>
          <AppText color="textSecondary">{content.message}</AppText>
          <ErrorText message={errorMessage} />
        </ScrollView>
        <ButtonRow>
          <Button
            variant="outlined"
            label={content.cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
          <Button
            variant={content.isDestructive ? 'destructive' : 'filled'}
            label={content.confirmLabel}
            isLoading={isPending}
            onPress={execute}
          />
        </ButtonRow>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '86%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  text: { gap: spacing.sm },
}));
