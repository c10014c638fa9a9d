import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../components';
import { useLanguage, formatCalendarDate, getMonthStart, listMonthWeeks } from '../../i18n';
import { layoutStyles } from '../../theme';
import { useToday } from '../playlists';
import { CalendarDay } from './CalendarDay';

export interface MonthCalendarProps {
  date: string;
  onChange: (date: string) => void;
}

export function MonthCalendar({ date: selectedDate, onChange }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = listMonthWeeks(monthStart);

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('playlists.editor.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText aria-live="polite" variant="heading" align="center" style={layoutStyles.fill}>
          {formatCalendarDate(monthStart, language, 'monthWithYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('playlists.editor.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={layoutStyles.fill}
          >
            {formatCalendarDate(date, language, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date => (
            <CalendarDay
              key={date}
              date={date}
              isInMonth={getMonthStart(date) === monthStart}
              isToday={date === today}
              isSelected={date === selectedDate}
              onPress={() => onChange(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves seven 44 pt days on a 320 pt screen.
  calendar: { paddingHorizontal: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { minHeight: 32 },
});
