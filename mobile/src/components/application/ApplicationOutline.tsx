import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APPLICATION_STEPS } from '../../forms/providerForm';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STEP_ICONS } from './stepIcons';

export function ApplicationOutline({ completedStepCount }: { completedStepCount: number }) {
  const { t } = useTranslation();
  const completedMark = (
    <View accessible role="img" aria-label={t('application.setup.done')}>
      <Icon icon={CircleCheck} size={22} color="accent" />
    </View>
  );
  return (
    <>
      <Column gap="xs">
        <Text variant="screenTitle" role="heading">
          {t('application.setup.title')}
        </Text>
        <Text color="textSecondary">{t('application.setup.text')}</Text>
      </Column>
      <Column gap="none">
        {APPLICATION_STEPS.map(({ name }, index) => (
          <ListRow
            key={name}
            icon={STEP_ICONS[name]}
            title={t(`application.steps.${name}.label`)}
            trailing={
              index < completedStepCount ? (
                completedMark
              ) : (
                <Icon icon={CircleDashed} size={22} color="textTertiary" />
              )
            }
          />
        ))}
      </Column>
    </>
  );
}
