import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requireAccount } from '../../navigation/signInFlow';
import { spacing } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The two ways to start a request. */
export function RequestPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text variant="title" role="heading">
        {t('browse.home.prompt')}
      </Text>
      <Row wraps>
        <View style={styles.action}>
          <Button
            isCompact
            icon={Plus}
            label={t('common.newRequest')}
            onPress={() => requireAccount(() => navigation.navigate('NewRequest'))}
          />
        </View>
        <View style={styles.action}>
          <Button
            isCompact
            variant="secondary"
            icon={Sparkles}
            label={t('browse.home.askAssistant')}
            onPress={() => navigation.navigate('Assistant')}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // Sized by its label, so that on a narrow screen the buttons stack and neither label wraps.
  action: { flexGrow: 1 },
});
