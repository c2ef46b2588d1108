import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { useQueuedItems } from '../../services/queue';
import { FieldTitle } from '../requests/FieldTitle';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { QueuedCard } from './QueuedCard';

export function QueuedRequests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useQueuedItems('request').map((item) => (
    <QueuedCard
      key={item.id}
      item={item}
      onEdit={() => navigation.navigate('NewRequest', { queueItemId: item.id })}
    >
      <FieldTitle field={item.body.field}>
        {item.photos.length > 0 && (
          <Tag icon={Camera} label={t('common.photoCount', { count: item.photos.length })} />
        )}
      </FieldTitle>
      <Text variant="secondary" numberOfLines={2}>
        {item.body.description}
      </Text>
    </QueuedCard>
  ));
}
