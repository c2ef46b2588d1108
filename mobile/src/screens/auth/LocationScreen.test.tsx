import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressButton } from '../../../test/screenActions';
import type { UserResponse } from '../../api/schema';
import { usePreferencesStore } from '../../stores/preferences';
import { LocationScreen } from './LocationScreen';

async function selectNewArea(user: UserResponse | null): Promise<void> {
  renderScreen(LocationScreen, { user });
  fireEvent.press(await screen.findByRole('radio', { name: 'Ras al-Ain' }));
}

test('names the selected area while a search hides its row', async () => {
  await selectNewArea(null);

  await fillField('Search for an area', 'Rafidia');

  expect(within(screen.getByTestId('selected-location')).getByText(/Ras al-Ain/)).toBeOnTheScreen();
});

test("keeps the stored area if a user's change is not saved", async () => {
  await selectNewArea(buildUser());

  await pressButton('Save');

  await screen.findByText(/No connection/);
  expect(usePreferencesStore.getState().location?.areaId).toBe('nablus-rafidia');
});
