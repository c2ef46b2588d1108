import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCityOfArea } from '../../hooks/useCityOfArea';
import type { RequestControl } from '../../hooks/useRequestForm';
import { PickerRow } from './PickerRow';
import { PinSheet } from './PinSheet';

export function PinRow({ control }: { control: RequestControl }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const city = useCityOfArea(useWatch({ control, name: 'areaId' }));
  const {
    field: { value: pin, onChange },
    fieldState: { error },
  } = useController({ control, name: 'pin' });
  return (
    <>
      <PickerRow
        icon={MapPin}
        title={t('compose.pin.title')}
        selection={pin && t('compose.pin.isSet')}
        placeholder={t('common.optional')}
        error={error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PinSheet
          initialPin={pin}
          cityCenter={city}
          onSave={(nextPin) => {
            onChange(nextPin);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
