import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (useIsOnline()) return null;
  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.inset }]}
    >
      <Icon icon={WifiOff} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
