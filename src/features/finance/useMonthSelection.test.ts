import { act, renderHook } from '@testing-library/react-native';

import { useMonthSelection } from './useMonthSelection';

function advanceIntoFebruary() {
  act(() => jest.advanceTimersByTime(5 * 60_000));
}

describe('useMonthSelection', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 58) }));
  afterEach(() => jest.useRealTimers());

  it('follows the calendar until a month is selected', () => {
    const { result } = renderHook(useMonthSelection);

    advanceIntoFebruary();

    expect(result.current.month).toBe('2027-02');
  });

  it('keeps a selected month when the calendar advances', () => {
    const { result } = renderHook(useMonthSelection);
    act(() => result.current.selectMonth('2026-12'));

    advanceIntoFebruary();

    expect(result.current.month).toBe('2026-12');
  });

  it('follows the calendar again after the current month is selected', () => {
    const { result } = renderHook(useMonthSelection);
    act(() => result.current.selectMonth('2026-12'));
    act(() => result.current.selectMonth('2027-01'));

    advanceIntoFebruary();

    expect(result.current.month).toBe('2027-02');
  });

  it('does not shift the chart when one of its months is selected', () => {
    const { result } = renderHook(useMonthSelection);

    act(() => result.current.selectChartMonth('2026-10'));

    expect(result.current).toMatchObject({ month: '2026-10', chartEndMonth: '2027-01' });
  });
});
