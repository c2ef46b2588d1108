import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

const BENEFITS = [
  { name: 'offers', icon: Scale },
  { name: 'price', icon: ShieldCheck },
  { name: 'privacy', icon: Lock },
] as const;

/** Tells a guest what an account gives them. */
export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`auth.signIn.${name}Title`)}
          description={t(`auth.signIn.${name}Text`)}
        />
      ))}
    </Column>
  );
}
