import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ApplicationStepName } from '../../forms/providerForm';

export const STEP_ICONS: Record<ApplicationStepName, LucideIcon> = {
  name: UserRound,
  fields: Wrench,
  areas: MapPin,
  portfolio: Images,
  identity: IdCard,
};
