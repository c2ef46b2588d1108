import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { callPhone } from '../../services/links';
import { Button } from '../ui/Button';

const EMERGENCY_NUMBERS = [
  { service: 'civilDefence', number: '102' },
  { service: 'ambulance', number: '101' },
] as const;

export function EmergencyCallButtons() {
  const { t } = useTranslation();
  return EMERGENCY_NUMBERS.map(({ service, number }) => (
    <Button
      key={service}
      isCompact
      variant="danger"
      icon={Phone}
      label={t(`assistant.safety.${service}`, { number })}
      onPress={() => callPhone(number)}
    />
  ));
}
