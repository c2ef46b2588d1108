import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import type { Coordinates } from '../../adapters/types';
import { isolateLtr } from '../../format/text';
import { requestCurrentPosition } from '../../services/currentPosition';
import { radius } from '../../theme/layout';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const MAP_HEIGHT_FRACTION = 0.4;
const COORDINATE_DECIMALS = 5;

interface PinSheetProps {
  initialPin: Coordinates | null;
  /** Undefined until the cities have loaded. */
  cityCenter?: Coordinates;
  onSave(pin: Coordinates): void;
  onClose(): void;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  return isolateLtr(`${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`);
}

export function PinSheet({ initialPin, cityCenter, onSave, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const { PinMap } = getAdapters();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const [pin, setPin] = useState(initialPin);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const position = useMutation({
    mutationFn: requestCurrentPosition,
    onSuccess: (coordinates) => coordinates && setPin(coordinates),
    meta: { showsOwnError: true },
  });
  const center = position.data ?? initialPin ?? cityCenter;
  const isPinChanged = pin?.lat !== initialPin?.lat || pin?.lng !== initialPin?.lng;

  const renderMap = () => {
    if (PinMap && center && !hasMapFailed) {
      return (
        <>
          <View style={[styles.map, { height: mapHeight }]}>
            <PinMap center={center} pin={pin} onPinChange={setPin} onError={() => setHasMapFailed(true)} />
          </View>
          <Hint text={t('compose.pin.hint')} />
        </>
      );
    }
    if (pin) {
      return (
        <Notice
          icon={MapPinCheck}
          tone="success"
          title={t('compose.pin.isSet')}
          message={formatCoordinates(pin)}
        />
      );
    }
    return <Notice icon={MapPinOff} title={t('compose.pin.noMap')} message={t('compose.pin.noMapMessage')} />;
  };

  const footer = (
    <>
      {position.isError && <Hint tone="danger" text={t('compose.pin.positionFailed')} />}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('compose.pin.useMyLocation')}
        isLoading={position.isPending}
        onPress={position.mutate}
      />
      {pin ? (
        <Button label={t('compose.pin.save')} onPress={() => onSave(pin)} />
      ) : (
        <Button variant="link" label={t('compose.pin.skip')} onPress={onClose} />
      )}
    </>
  );
  return (
    <Sheet title={t('compose.pin.title')} hasUnsavedInput={isPinChanged} onClose={onClose} footer={footer}>
      {position.data === null && (
        <PermissionNotice
          icon={LocateOff}
          title={t('compose.pin.denied')}
          message={t('compose.pin.deniedMessage')}
        />
      )}
      {renderMap()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card, overflow: 'hidden' },
});
