import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import Anvil from 'lucide-react-native/icons/anvil';
import Droplets from 'lucide-react-native/icons/droplets';
import Hammer from 'lucide-react-native/icons/hammer';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { ServiceField } from '../../api/schema';

export const FIELD_ICONS: Record<ServiceField, LucideIcon> = {
  electric: Zap,
  plumbing: Droplets,
  carpentry: Hammer,
  hvac: AirVent,
  painting: PaintRoller,
  metalwork: Anvil,
  general: Wrench,
  cleaning: SprayCan,
  supplies: Store,
};
