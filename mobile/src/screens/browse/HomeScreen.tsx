import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { queryClient } from '../../api/queryClient';
import { ActiveRequests } from '../../components/home/ActiveRequests';
import { FieldGrid } from '../../components/home/FieldGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { requireAccount } from '../../navigation/signInFlow';
import { useCurrentUser } from '../../stores/session';
import { spacing } from '../../theme/layout';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <Card style={styles.prompt}>
          <Text variant="title" role="heading">
            {t('browse.home.prompt')}
          </Text>
          <Row align="stretch">
            <Button
              grows
              isCompact
              icon={Plus}
              label={t('common.newRequest')}
              onPress={() => requireAccount(() => navigation.navigate('NewRequest'))}
            />
            <Button
              grows
              isCompact
              variant="secondary"
              icon={Sparkles}
              label={t('browse.home.askAssistant')}
              onPress={() => navigation.navigate('Assistant')}
            />
          </Row>
        </Card>
        <Card onPress={() => navigation.navigate('ProviderSearch')} style={styles.search}>
          <Icon icon={Search} size={18} color="textTertiary" />
          <Text color="textTertiary">{t('browse.search.label')}</Text>
        </Card>
        <SectionHeader title={t('browse.home.fields')} />
        <FieldGrid onSelect={(field) => navigation.navigate('ProviderList', { field })} />
        {user && <ActiveRequests />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  search: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
