import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale } from '../components/ui/PressableScale';
import { Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import { openUrl } from '../services/links';
import { spacing, TOUCH_TARGET } from '../theme/layout';
import { useColors } from '../theme/useColors';

/** Mapbox's terms require these links with its tiles, and UrlTile draws none. */
export function MapboxAttribution() {
  const { t } = useTranslation();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('compose.pin.improveMap'), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <Row gap="none" wraps justify="space-evenly" style={{ backgroundColor: useColors().inset }}>
      {links.map(({ label, url }) => (
        <PressableScale key={url} role="link" onPress={() => openUrl(url)} style={styles.link}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
