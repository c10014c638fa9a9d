import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layoutStyles, timings } from '../theme';
import { createOverlayQueue, OverlayQueueContext, useOverlayPresence } from './useOverlayPresence';

interface OverlayProps extends PropsWithChildren {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  /** Overlay animates it from 0 (closed) to 1 (open); the content derives its motion from it. */
  progress: SharedValue<number>;
  justifyContent: ViewStyle['justifyContent'];
}

/**
 * The modal and backdrop of BottomSheet and ConfirmDialog. iOS presents one modal per parent, so
 * sibling overlays take turns. To show one overlay above another, render it as a child.
 */
export function Overlay({
  isOpen,
  label,
  onClose,
  progress,
  justifyContent,
  children,
}: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const isPresented = useOverlayPresence(isOpen);
  const [childQueue] = useState(createOverlayQueue);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isPresented) {
      progress.set(isOpen ? withTiming(1, timings.long) : withTiming(0, timings.short));
    }
  }, [isOpen, isPresented, progress]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[layoutStyles.fill, !isOpen && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
          <Pressable
            testID="backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={layoutStyles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[layoutStyles.fill, { justifyContent, paddingLeft: left, paddingRight: right }]}
        >
          <OverlayQueueContext value={childQueue}>{children}</OverlayQueueContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
}));
