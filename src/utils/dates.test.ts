import '@/i18n';

import { addMonths, formatDayAndTime, formatShortDate, getMonthRange, getWeekRange } from './dates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 31, 22, 30) }));
afterAll(() => jest.useRealTimers());

it('starts the week on Sunday', () => {
  expect(getWeekRange('2027-01-11')).toEqual({ start_date: '2027-01-10', end_date: '2027-01-16' });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').end_date).toBe('2028-02-29');
});

it('steps from March to February on the 31st', () => {
  expect(addMonths('2027-03', -1)).toBe('2027-02');
});

it('shows a calendar date without shifting it', () => {
  expect(formatShortDate('2027-02-01')).toBe('1 Feb');
});

it('adds the year to a date of another year', () => {
  expect(formatShortDate('2026-11-28')).toBe('28 Nov 2026');
});

it('names the next day', () => {
  expect(formatDayAndTime(new Date(2027, 3, 1, 0, 15))).toBe('Tomorrow, 00:15');
});
