import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect } from 'react';

import { buildProviderSummary, buildUser } from '../../../test/builders';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import {
  DESCRIPTION,
  fillRequestForm,
  getDescriptionInput,
  renderRequestForm,
} from '../../../test/requestForm';
import { pressButton } from '../../../test/screenActions';
import { getAdapters } from '../../adapters/registry';
import type { DateTimePickerProps, PinMapProps } from '../../adapters/types';
import { ApiError } from '../../api/errors';
import { navigationRef } from '../../navigation/navigationRef';
import { enqueueRequest } from '../../services/queue';
import { NewRequestScreen } from './NewRequestScreen';

jest.mock('../../services/queue', () => ({ enqueueRequest: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const enqueue = jest.mocked(enqueueRequest);

async function sendRequest(description?: string) {
  fillRequestForm(description);
  await pressButton('Send request');
  return enqueue.mock.lastCall?.[0];
}

beforeEach(() => {
  enqueue.mockReset().mockResolvedValue({ status: 'sent', data: { id: 'r1' } as never });
});

describe('an open request', () => {
  beforeEach(() => renderRequestForm());

  test("is sent with the user's area", async () => {
    expect(await sendRequest()).toMatchObject({
      field: 'plumbing',
      description: DESCRIPTION,
      addressText: 'Near the hospital',
      areaId: 'nablus-rafidia',
      mode: 'open',
    });
  });

  test('is sent with another chosen area', async () => {
    await pressButton(/Area/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Ras al-Ain' }));

    expect(await sendRequest()).toMatchObject({ areaId: 'nablus-ras-al-ain' });
  });

  test('opens its detail once sent', async () => {
    await sendRequest();

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Request', params: { requestId: 'r1' } });
  });

  test('opens My requests once queued', async () => {
    enqueue.mockResolvedValue({ status: 'queued' });

    await sendRequest();

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'MyRequests' } });
  });

  test('needs a field', async () => {
    await pressButton('Send request');

    expect(screen.getByText('Choose a field.')).toBeOnTheScreen();
  });

  test('is too short with 19 characters padded with spaces', async () => {
    expect(await sendRequest(`   ${'a'.repeat(19)}   `)).toBeUndefined();
    expect(screen.getByText('Write at least 20 characters.')).toBeOnTheScreen();
  });

  test('accepts 1,000 emoji', async () => {
    expect(await sendRequest('🔧'.repeat(1000))).toMatchObject({ description: '🔧'.repeat(1000) });
  });

  test("shows the server's field error and keeps the input", async () => {
    enqueue.mockRejectedValue(new ApiError(422, 'validation_failed', '', { addressText: 'invalid' }));

    await sendRequest();

    expect(await screen.findByText(/Write the address in ordinary letters/)).toBeOnTheScreen();
    expect(getDescriptionInput()).toHaveDisplayValue(DESCRIPTION);
  });

  test('shows safety advice for a hazard', async () => {
    fakeApi.stubRoute('POST /assistant', { isHazard: true });

    fireEvent.changeText(getDescriptionInput(), 'I smell gas');

    expect(await screen.findByText('Your safety comes first')).toBeOnTheScreen();
  });

  test('points to the safety advice, which may be off screen', async () => {
    fakeApi.stubRoute('POST /assistant', { isHazard: true });

    fireEvent.changeText(getDescriptionInput(), 'I smell gas');

    expect(await screen.findByText(/This may be dangerous/)).toBeOnTheScreen();
  });
});

test('rejects a preferred time in the past', async () => {
  getAdapters().DateTimePicker = function PastTimePicker({ onConfirm }: DateTimePickerProps) {
    useEffect(() => onConfirm(new Date(0)));
    return null;
  };
  await renderRequestForm();

  await pressButton(/Preferred time/);

  expect(await screen.findByText(/Choose a future time/)).toBeOnTheScreen();
});

test('a suspended customer sees the reason in place of the form', async () => {
  renderScreen(NewRequestScreen, {
    user: buildUser({ isSuspended: true, suspensionReason: 'Fake requests' }),
  });

  expect(await screen.findByText(/Fake requests/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

describe('a direct request', () => {
  async function renderDirectForm(available = true) {
    fakeApi.stubRoute('GET /providers/p1', {
      ...buildProviderSummary({ displayName: 'Samer', available }),
      fields: ['plumbing'],
    });
    await renderRequestForm({ prefill: { targetProviderId: 'p1' } });
    await screen.findByText('Samer');
  }

  test("offers only the provider's fields", async () => {
    await renderDirectForm();

    expect(screen.getByRole('radio')).toHaveAccessibleName('Plumbing');
  });

  test('is sent to that provider', async () => {
    await renderDirectForm();

    expect(await sendRequest()).toMatchObject({ mode: 'direct', targetProviderId: 'p1' });
  });

  test('can be sent to everyone instead', async () => {
    await renderDirectForm();

    await pressButton('Send to everyone instead');

    expect(await sendRequest()).toMatchObject({ mode: 'open', targetProviderId: null });
  });

  test('warns that the provider is unavailable', async () => {
    await renderDirectForm(false);

    expect(screen.getByText(/can't take this request now/)).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  async function requestPosition({ granted }: { granted: boolean }) {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never);
    await renderRequestForm();
    await pressButton(/Pin on the map/);
    await pressButton('Use my location');
  }

  test('comes from the current position in a build without a map', async () => {
    jest
      .mocked(getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 32.2, longitude: 35.3 } } as never);
    await requestPosition({ granted: true });

    await pressButton('Save pin');

    expect(await sendRequest()).toMatchObject({ lat: 32.2, lng: 35.3 });
  });

  test('stays optional when location access is denied', async () => {
    await requestPosition({ granted: false });
    await screen.findByRole('button', { name: 'Open settings' });

    await pressButton('Continue without a pin');

    expect(await sendRequest()).toEqual(expect.not.objectContaining({ lat: expect.anything() }));
    expect(enqueue).toHaveBeenCalledTimes(1);
  });

  test('explains a position that cannot be found', async () => {
    jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location services are disabled'));

    await requestPosition({ granted: true });

    expect(await screen.findByText(/couldn't find your location/)).toBeOnTheScreen();
  });

  test('explains a map that fails to load', async () => {
    getAdapters().PinMap = function FailingMap({ onError }: PinMapProps) {
      useEffect(() => onError());
      return null;
    };
    await renderRequestForm();

    await pressButton(/Pin on the map/);

    expect(await screen.findByText("The map isn't available")).toBeOnTheScreen();
  });
});
