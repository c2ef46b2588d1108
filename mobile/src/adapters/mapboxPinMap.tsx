import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, type Region, UrlTile } from 'react-native-maps';

import { useColors } from '../theme/useColors';
import { MapboxAttribution } from './MapboxAttribution';
import type { Adapters, PinMapProps } from './types';

const TILE_URL = 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256';
const TILE_CHECK_TIMEOUT_MS = 20_000;
const REGION_DEGREES = 0.015;

interface MapKeys {
  mapboxToken?: string;
  googleMapsAndroidKey?: string;
}

function buildRegion(latitude: number, longitude: number): Region {
  return { latitude, longitude, latitudeDelta: REGION_DEGREES, longitudeDelta: REGION_DEGREES };
}

/** UrlTile has no error callback, so one tile is fetched to detect a rejected token or a failed network. */
function useTileCheck(tileUrl: string, onError: () => void): void {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let isMounted = true;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TILE_CHECK_TIMEOUT_MS);
    void fetch(tileUrl, { signal: controller.signal })
      .then(
        (response) => response.ok,
        () => false,
      )
      .then((isAvailable) => {
        clearTimeout(timer);
        if (isMounted && !isAvailable) reportError();
      });
    return () => {
      isMounted = false;
      controller.abort();
    };
  }, [tileUrl]);
}

function MapboxPinMap({
  token,
  center: { lat, lng },
  pin,
  onPinChange,
  onError,
}: PinMapProps & { token: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const map = useRef<MapView>(null);
  useTileCheck(`${TILE_URL}/0/0/0?access_token=${token}`, onError);
  useEffect(() => map.current?.animateToRegion(buildRegion(lat, lng)), [lat, lng]);

  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPinChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <>
      <MapView
        ref={map}
        accessibilityLabel={t('compose.pin.map')}
        initialRegion={buildRegion(lat, lng)}
        // Android hides its own map with mapType, and iOS with shouldReplaceMapContent.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={movePin}
        style={styles.map}
      >
        <UrlTile urlTemplate={`${TILE_URL}/{z}/{x}/{y}@2x?access_token=${token}`} shouldReplaceMapContent />
        {pin && (
          <Marker
            draggable
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            pinColor={colors.accent}
            onDragEnd={movePin}
          />
        )}
      </MapView>
      <MapboxAttribution />
    </>
  );
}

/** Returns undefined if a key is missing. Without a Google Maps key, mounting a map crashes on Android. */
export function createMapboxPinMap({ mapboxToken, googleMapsAndroidKey }: MapKeys): Adapters['PinMap'] {
  if (!mapboxToken || (Platform.OS === 'android' && !googleMapsAndroidKey)) return undefined;
  return function PinMap(props: PinMapProps) {
    return <MapboxPinMap {...props} token={mapboxToken} />;
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
