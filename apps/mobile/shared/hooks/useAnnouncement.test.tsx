import { render } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';

import { ErrorNotice, Notice } from '@/shared/components/Notice';
import { FieldError } from '@/shared/forms/FieldError';

const { announceForAccessibility } = AccessibilityInfo;

it('announces a field error when it appears', () => {
  const { rerender } = render(<FieldError />);

  rerender(<FieldError message="Enter a name." />);

  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

it('announces the title and message of an alert', () => {
  render(<ErrorNotice title="Not synced" message="Try again." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Not synced. Try again.');
});

it('does not announce a notice that is not an alert', () => {
  render(<Notice tone="blue" glyph={Info} message="Symptoms can take hours to appear." />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
