import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMapboxPinMap } from './mapboxPinMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

const KEYS = { mapboxToken: 'pk.test', googleMapsAndroidKey: 'android-key' };

async function renderMap(fetchTile = async () => new Response('tile')) {
  globalThis.fetch = fetchTile;
  const PinMap = createMapboxPinMap(KEYS)!;
  const props = { center: { lat: 32.22, lng: 35.26 }, pin: null, onPinChange: jest.fn(), onError: jest.fn() };
  render(<PinMap {...props} />);
  await act(async () => undefined);
  return props;
}

afterEach(() => jest.restoreAllMocks());

test('provides no map without a Mapbox token', () => {
  expect(createMapboxPinMap({ googleMapsAndroidKey: 'android-key' })).toBeUndefined();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('without a Google Maps key on %s, hasMap=%s', (os, hasMap) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createMapboxPinMap({ mapboxToken: 'pk.test' }) !== undefined).toBe(hasMap);
});

test('sets the pin at the pressed coordinate', async () => {
  const { onPinChange } = await renderMap();

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 32.1, longitude: 35.2 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 32.1, lng: 35.2 });
});

test('shows the attribution links', async () => {
  await renderMap();

  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
});

test('reports no error when the tile loads', async () => {
  expect((await renderMap()).onError).not.toHaveBeenCalled();
});

test('reports a rejected token', async () => {
  const { onError } = await renderMap(async () => new Response('', { status: 401 }));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports a network failure', async () => {
  const { onError } = await renderMap(() => Promise.reject(new TypeError('Network request failed')));

  expect(onError).toHaveBeenCalledTimes(1);
});
