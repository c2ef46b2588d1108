import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../forms/limits';
import { useIsHazard } from '../../hooks/assistant';
import type { RequestControl } from '../../hooks/useRequestForm';
import { showToast } from '../../services/toasts';
import { spacing, TOUCH_TARGET } from '../../theme/layout';
import { SafetyAdvice } from '../assistant/SafetyAdvice';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function DescriptionField({ control }: { control: RequestControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useWatch({ control, name: 'description' });
  const isHazard = useIsHazard(description);
  // The advice can be behind the keyboard or below the screen's edge.
  useEffect(() => {
    if (isHazard) showToast('error', t('compose.hazardToast'));
  }, [isHazard, t]);
  return (
    <Column gap="none">
      <Column>
        <TextField
          control={control}
          name="description"
          label={t('compose.description')}
          placeholder={t('compose.descriptionPlaceholder')}
          characterLimit={LIMITS.descriptionLength}
          multiline
        />
        {isHazard && <SafetyAdvice />}
      </Column>
      <PressableScale
        onPress={() => navigation.navigate('Assistant', { text: description })}
        style={styles.link}
      >
        <Icon icon={Sparkles} size={16} color="accent" />
        <Text variant="secondary" weight="semibold" color="accent">
          {t('compose.askAssistant')}
        </Text>
      </PressableScale>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
