import { fireEvent, screen } from '@testing-library/react-native';

import { NewRequestScreen } from '../src/screens/customer/NewRequestScreen';
import { renderScreen } from './renderScreen';

export const DESCRIPTION = 'The kitchen tap drips all night';

export async function renderRequestForm(params?: object): Promise<void> {
  renderScreen(NewRequestScreen, { params, otherRoutes: ['Request', 'Tabs', 'Assistant'] });
  await screen.findByText(/, Nablus/);
}

export function getDescriptionInput() {
  return screen.getByLabelText("What's the problem?");
}

export function fillRequestForm(description = DESCRIPTION): void {
  fireEvent.press(screen.getByRole('radio', { name: 'Plumbing' }));
  fireEvent.changeText(getDescriptionInput(), description);
  fireEvent.changeText(screen.getByLabelText('Address'), 'Near the hospital');
}
