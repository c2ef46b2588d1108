import { render, screen } from '@testing-library/react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import { I18nManager } from 'react-native';

import { Icon } from './Icon';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

afterEach(() => jest.restoreAllMocks());

test('mirrors a chevron in a right-to-left layout', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  render(<Icon icon={ChevronRight} />);

  expect(screen.root).toHaveStyle(MIRRORED_STYLE);
});

test('does not mirror an icon that has no direction', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  render(<Icon icon={Search} />);

  expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
});

test('does not mirror a chevron in a left-to-right layout', () => {
  render(<Icon icon={ChevronRight} />);

  expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
});
