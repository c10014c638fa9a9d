import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { durationsMs, layoutStyles, spacing } from '../theme';
import { Banner } from './Banner';
import { hideToast, toastStore } from './toastStore';

const TOAST_DURATION_MS = 3500;

/** Shows the last message passed to `showToast`. It covers the header and takes no touches. */
export function Toast(): ReactElement | null {
  const { toast } = useStore(toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.short)}
        style={layoutStyles.contentWidth}
      >
        <Banner tone="inverse" message={toast.message} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
});
