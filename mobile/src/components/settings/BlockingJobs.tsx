import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { RequestBase } from '../../api/schema';
import { FieldTitle } from '../requests/FieldTitle';
import { StatusTag } from '../requests/StatusTag';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function BlockingJobs({ jobs, isProvider }: { jobs: RequestBase[]; isProvider: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <Notice
        icon={TriangleAlert}
        tone="warning"
        title={t('settings.deletion.blocked', { count: jobs.length })}
        message={t(isProvider ? 'settings.deletion.blockedProviderText' : 'settings.deletion.blockedText')}
      />
      {jobs.map((job) => (
        <Card
          key={job.id}
          variant="outlined"
          onPress={() => navigation.navigate('Request', { requestId: job.id })}
        >
          <FieldTitle field={job.field}>
            <StatusTag status={job.status} />
          </FieldTitle>
          <Text variant="secondary" numberOfLines={2}>
            {job.description || t('requests.content.hidden')}
          </Text>
          <Text variant="secondary" weight="semibold" color="accent">
            {t('settings.deletion.openJob')}
          </Text>
        </Card>
      ))}
    </Column>
  );
}
