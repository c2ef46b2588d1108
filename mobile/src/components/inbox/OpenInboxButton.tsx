import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function OpenInboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('provider.inbox.open')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
    />
  );
}
