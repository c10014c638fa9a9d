import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, sizes, useColors } from '../theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control that holds it carries the accessibility label. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} strokeWidth={1.5} />
    </View>
  );
});
