import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { getPastDate } from '@/testing/signalFactories';

import { SeverityChart } from './SeverityChart';

// The chart library starts timers that it never clears.
jest.useFakeTimers();

it('draws no point for a week without linked symptoms', () => {
  const weeks = [null, 3, 4, null, 2].map((meanSeverity, index) => ({
    startDate: getPastDate(34 - 7 * index),
    endDate: getPastDate(28 - 7 * index),
    meanSeverity,
  }));

  render(<SeverityChart weeks={weeks} width={320} />);

  const positions = screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props.cx);
  expect(new Set(positions).size).toBe(3);
});
