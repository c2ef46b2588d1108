import { AccessibilityInfo } from 'react-native';

import { showToast } from './toasts';

test('a toast is announced to screen readers with its detail', () => {
  showToast('success', 'Report sent', { detail: 'Thank you' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Report sent\nThank you');
});
