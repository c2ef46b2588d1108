import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderAccount } from '../../api/schema';
import { useAvailability } from '../../hooks/ownProvider';
import { radius, spacing, TOUCH_TARGET } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

export function AvailabilityToggle({ provider }: { provider: ProviderAccount }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isAvailable, setAvailable } = useAvailability(provider);
  const dotStyle = isAvailable
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textTertiary };
  return (
    <PressableScale
      role="switch"
      aria-label={t('provider.availability.label')}
      aria-checked={isAvailable}
      onPress={() => setAvailable(!isAvailable)}
      style={[styles.toggle, { borderColor: colors.border, backgroundColor: colors.card }]}
    >
      <View style={[styles.dot, dotStyle]} />
      <Text variant="secondary" weight="semibold" color={isAvailable ? 'text' : 'textSecondary'}>
        {t(isAvailable ? 'provider.availability.on' : 'provider.availability.off')}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1.5 },
});
