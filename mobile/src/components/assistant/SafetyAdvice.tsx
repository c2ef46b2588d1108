import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EmergencyCallButtons } from './EmergencyCallButtons';

const STEPS = ['gas', 'electricity', 'injury'] as const;

export function SafetyAdvice() {
  const { t } = useTranslation();
  return (
    <Card style={{ borderColor: useColors().danger }}>
      <Row role="alert">
        <Icon icon={TriangleAlert} color="danger" />
        <Text variant="cardTitle" color="danger">
          {t('assistant.safety.title')}
        </Text>
      </Row>
      {STEPS.map((step) => (
        <Column key={step} gap="none">
          <Text variant="secondary" weight="semibold" color="text">
            {t(`assistant.safety.${step}.title`)}
          </Text>
          <Text variant="secondary">{t(`assistant.safety.${step}.text`)}</Text>
        </Column>
      ))}
      <EmergencyCallButtons />
    </Card>
  );
}
