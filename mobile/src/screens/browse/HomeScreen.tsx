import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { queryClient } from '../../api/queryClient';
import { BenefitList } from '../../components/auth/BenefitList';
import { ActiveRequests } from '../../components/home/ActiveRequests';
import { FieldGrid } from '../../components/home/FieldGrid';
import { HomeHeader } from '../../components/home/HomeHeader';
import { RequestPrompt } from '../../components/home/RequestPrompt';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCurrentUser } from '../../stores/session';
import { spacing } from '../../theme/layout';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <RequestPrompt />
        <Card onPress={() => navigation.navigate('ProviderSearch')} style={styles.search}>
          <Icon icon={Search} size={18} color="textTertiary" />
          <Text color="textTertiary">{t('browse.search.label')}</Text>
        </Card>
        <SectionHeader title={t('browse.home.fields')} />
        <FieldGrid onSelect={(field) => navigation.navigate('ProviderList', { field })} />
        {user ? (
          <ActiveRequests />
        ) : (
          <Column gap="none">
            <SectionHeader title={t('browse.home.benefits')} />
            <BenefitList />
          </Column>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
