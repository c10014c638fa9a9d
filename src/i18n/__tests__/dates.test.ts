import { countDaysBetween, formatCalendarDate, getCalendarDate, listMonthWeeks } from '../dates';

it.each([
  ['en', 'Sunday 10 January'],
  ['sk', 'Nedeľa 10. januára'],
  ['cs', 'Neděle 10. ledna'],
] as const)('formats a date in %s', (language, expectedText) => {
  expect(formatCalendarDate('2027-01-10', language, 'long')).toBe(expectedText);
});

it.each([0, 23])('returns the local calendar date at hour %i', hour => {
  expect(getCalendarDate(new Date(2027, 0, 10, hour, 30))).toBe('2027-01-10');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it.each([
  ['2027-02-01', '2027-02-01'],
  ['2027-08-01', '2027-07-26'],
])('starts the weeks of %s on Monday %s', (monthStart, expectedDate) => {
  expect(listMonthWeeks(monthStart)[0][0]).toBe(expectedDate);
});
