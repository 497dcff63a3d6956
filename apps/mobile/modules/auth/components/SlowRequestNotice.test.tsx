import { act, render, screen } from '@testing-library/react-native';

import { ThemeScope } from '@/shared/theme/ThemeScope';

import { SLOW_REQUEST_THRESHOLD_MS, SlowRequestNotice } from './SlowRequestNotice';

jest.useFakeTimers();

it.each([
  [SLOW_REQUEST_THRESHOLD_MS - 1, 0],
  [SLOW_REQUEST_THRESHOLD_MS, 1],
])('after %i ms renders %i notices', (elapsedMs, expectedCount) => {
  render(
    <ThemeScope themeName="light">
      <SlowRequestNotice />
    </ThemeScope>,
  );

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByText(/taking longer than usual/)).toHaveLength(expectedCount);
});
