import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../components';
import { useLanguage, formatCalendarDate, getDayOfMonth } from '../../i18n';
import { createThemedStyles, opacities, sizes } from '../../theme';

interface CalendarDayProps {
  date: string;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  isInMonth,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const unselectedColor = isInMonth ? 'text' : 'textTertiary';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatCalendarDate(date, language, 'long')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant={isInMonth ? 'itemTitle' : 'caption'}
        color={isSelected ? 'background' : unselectedColor}
      >
        {getDayOfMonth(date)}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flex: 1,
    minHeight: sizes.compactTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.borderStrong },
  selected: { backgroundColor: colors.text },
  pressed: { opacity: opacities.pressed },
}));
