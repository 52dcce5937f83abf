import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '../use-debounced-value';

function renderDebouncedValue() {
  return renderHook((value) => useDebouncedValue(value, 200), { initialProps: '' });
}

describe('useDebouncedValue', () => {
  it('returns a new value after the delay', () => {
    const { result, rerender } = renderDebouncedValue();

    rerender('lena');
    act(() => jest.advanceTimersByTime(200));

    expect(result.current).toBe('lena');
  });

  it('restarts the delay on each change', () => {
    const { result, rerender } = renderDebouncedValue();

    rerender('l');
    act(() => jest.advanceTimersByTime(150));
    rerender('le');
    act(() => jest.advanceTimersByTime(150));

    expect(result.current).toBe('');
  });
});
