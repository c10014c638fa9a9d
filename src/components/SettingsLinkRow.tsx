import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { layoutStyles, opacities, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SettingsRow } from './SettingsRow';

interface SettingsLinkRowProps {
  label: string;
  value: string;
  detail?: string;
  onPress: () => void;
}

export function SettingsLinkRow({
  label,
  value,
  detail,
  onPress,
}: SettingsLinkRowProps): ReactElement {
  return (
    <SettingsRow label={label}>
      <Pressable
        role="button"
        aria-label={[label, value, detail].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <AppText numberOfLines={2} style={layoutStyles.fill}>
          {value}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
      </Pressable>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
});
