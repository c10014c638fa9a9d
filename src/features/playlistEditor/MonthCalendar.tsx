import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker, { type DatePickerBaseProps } from 'react-native-ui-datepicker';

import { Icon } from '../../components';
import { useLanguage } from '../../i18n';
import { getCalendarDate } from '../../i18n/dates';
import { type Colors, sizes, spacing, textStyles, useColors } from '../../theme';

export interface MonthCalendarProps {
  date: string;
  onChange: (date: string) => void;
}

const NAVIGATION_ICONS = {
  IconPrev: <Icon source={ChevronLeft} />,
  IconNext: <Icon source={ChevronRight} />,
};
const MONDAY_INDEX = 1;

function createCalendarStyles(colors: Colors): DatePickerBaseProps['styles'] {
  const label = { ...textStyles.body, color: colors.text };
  const heading = { ...textStyles.heading, color: colors.text, paddingVertical: spacing.sm };
  const selected = { backgroundColor: colors.text, borderRadius: sizes.radius };
  const selectedLabel = { color: colors.background };
  return {
    button_prev: { padding: spacing.md },
    button_next: { padding: spacing.md },
    month_selector_label: { ...heading, textTransform: 'capitalize' },
    year_selector_label: heading,
    weekday_label: { ...textStyles.label, color: colors.textSecondary },
    day_label: label,
    month_label: label,
    year_label: label,
    today: {
      borderWidth: sizes.borderWidth,
      borderColor: colors.borderStrong,
      borderRadius: sizes.radius,
    },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
  };
}

export function MonthCalendar({ date, onChange }: MonthCalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="single"
      date={date}
      locale={useLanguage()}
      firstDayOfWeek={MONDAY_INDEX}
      components={NAVIGATION_ICONS}
      styles={createCalendarStyles(useColors())}
      onChange={({ date: localMidnight }) => {
        if (localMidnight instanceof Date) onChange(getCalendarDate(localMidnight));
      }}
    />
  );
}
