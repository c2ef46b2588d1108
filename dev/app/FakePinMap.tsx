import type { PinMapProps } from '@mizan/mobile/src/adapters/types';
import { useColors } from '@mizan/mobile/src/theme/useColors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const DEGREES_PER_POINT = 0.00003;
const MAIN_ROADS = 'M-260 70C-120 40-40 60 30 10S170-70 260-50M-40-240C-20-120 20-40 30 10S20 150 70 240';
const STREETS = `M-260-40L-8-92L260-150M-260-130L-28-170L200-230M-260 160L38 128L260 60M-170-240L-130 240
  M-95-152L-62 240M90-240L150 240M185-240L222 70M-260 12L12-34M34 70L240 4`;
const PARK = 'M-148-54L-90-66L-84-26L-142-16Z M48 140L122 120L134 190L66 204Z';
const PIN = 'M0 0C-4-10-14-16-14-27A14 14 0 0 1 14-27C14-16 4-10 0 0Z';

/** A drawn street map around `center`, which needs no tile service. A tap sets the pin. */
export function FakePinMap({ center, pin, onPinChange }: PinMapProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });

  const setPin = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) =>
    onPinChange({
      lat: center.lat - (locationY - height / 2) * DEGREES_PER_POINT,
      lng: center.lng + (locationX - width / 2) * DEGREES_PER_POINT,
    });
  return (
    <View
      accessible
      role="img"
      aria-label={t('compose.pin.map')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={setPin}
      style={[styles.map, { backgroundColor: colors.inset }]}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          <Path d={PARK} fill={colors.success} opacity={0.18} />
          <Path d={STREETS} fill="none" stroke={colors.background} strokeWidth={6} />
          <Path d={MAIN_ROADS} fill="none" stroke={colors.borderStrong} strokeWidth={12} />
          {pin && (
            <G
              transform={`translate(${(pin.lng - center.lng) / DEGREES_PER_POINT} ${(center.lat - pin.lat) / DEGREES_PER_POINT})`}
            >
              <Path d={PIN} fill={colors.accent} />
              <Circle cy={-27} r={5} fill={colors.onAccent} />
            </G>
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
