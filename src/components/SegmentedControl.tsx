import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, opacities, sizes, spacing } from '../theme';
import { AppText } from './AppText';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** For an abbreviated `label`. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set for labels that hold a key or a chord, which are never upper-cased. */
  preservesCase?: boolean;
}

const SEGMENT_PADDING = 10;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  preservesCase = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.underline, isSelected && styles.selectedUnderline]}>
              <AppText
                variant={preservesCase ? 'button' : 'label'}
                color={isSelected ? 'text' : 'textTertiary'}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SEGMENT_PADDING },
  segment: {
    minWidth: sizes.compactTouchTarget,
    minHeight: sizes.compactTouchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING,
  },
  pressed: { opacity: opacities.pressed },
  underline: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm - 2,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedUnderline: { borderBottomColor: colors.text },
}));
