import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocationNames } from '../../hooks/locations';
import { useCityOfArea } from '../../hooks/useCityOfArea';
import type { RequestControl } from '../../hooks/useRequestForm';
import { LocationPicker } from '../locations/LocationPicker';
import { Sheet } from '../ui/Sheet';
import { PickerRow } from './PickerRow';

export function AreaRow({ control }: { control: RequestControl }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value: areaId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'areaId' });
  const { getName, getAreaName } = useLocationNames();
  const city = useCityOfArea(areaId);
  return (
    <>
      <PickerRow
        icon={Building2}
        title={t('compose.area')}
        selection={city && [getAreaName(areaId), getName(city)].join(t('common.listSeparator'))}
        error={error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('compose.areaTitle')} onClose={() => setIsOpen(false)}>
          <LocationPicker
            value={city && areaId ? { cityId: city.id, areaId } : null}
            onChange={(location) => {
              onChange(location.areaId);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
