import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText, BottomSheet, Icon } from '../../components';
import { useLanguage, formatCalendarDate, isSameYear } from '../../i18n';
import { createThemedStyles, opacities, sizes, spacing } from '../../theme';
import { useToday } from '../playlists';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

export function DateField({ date, onChange }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const format = isSameYear(date, useToday()) ? 'short' : 'shortWithYear';
  const [isOpen, setIsOpen] = useState(false);
  const label = t('playlists.editor.date');

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(selectedDate: string): void {
    onChange(selectedDate);
    setIsOpen(false);
  }

  return (
    <View>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatCalendarDate(date, language, 'longWithYear')}`}
        onPress={openCalendar}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <AppText style={styles.value}>{formatCalendarDate(date, language, format)}</AppText>
        <Icon source={Calendar} size={sizes.smallIcon} />
      </Pressable>
      <BottomSheet layout="rows" title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MonthCalendar date={date} onChange={selectDate} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minWidth: 96,
    minHeight: sizes.compactTouchTarget + sizes.borderWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.borderStrong,
  },
  pressed: { opacity: opacities.pressed },
  value: { fontSize: 18 },
}));
