import { Button } from '@mizan/mobile/src/components/ui/Button';
import { ListRow } from '@mizan/mobile/src/components/ui/ListRow';
import { Text } from '@mizan/mobile/src/components/ui/Text';
import { radius, spacing } from '@mizan/mobile/src/theme/layout';
import { useColors } from '@mizan/mobile/src/theme/useColors';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccountPickerStore } from './fakeSignIn';
import { TEST_ACCOUNTS } from './testAccounts';

/** Takes the place of Google's account picker. */
export function AccountPicker() {
  const colors = useColors();
  const selectSubject = useAccountPickerStore((state) => state.selectSubject);
  if (!selectSubject) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}>
      <View
        role="dialog"
        aria-label="Test accounts"
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Text variant="title">Test accounts</Text>
        <ScrollView>
          {TEST_ACCOUNTS.map(({ subject, name, description }) => (
            <ListRow
              key={subject}
              title={name}
              description={description}
              onPress={() => selectSubject(subject)}
            />
          ))}
          <ListRow
            title="New account"
            description="Starts at onboarding"
            onPress={() => selectSubject(`user-${Date.now()}`)}
          />
        </ScrollView>
        <Button isCompact variant="secondary" label="Cancel" onPress={() => selectSubject(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.page },
  dialog: { maxHeight: '88%', gap: spacing.md, padding: spacing.page, borderRadius: radius.sheet },
});
