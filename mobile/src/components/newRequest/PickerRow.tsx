import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../theme/layout';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

interface PickerRowProps {
  icon: LucideIcon;
  title: string;
  /** The chosen value, as text. */
  selection?: string | null;
  /** Shown while nothing is chosen. */
  placeholder?: string;
  error?: string;
  onPress(): void;
  /** Makes a selection removable. */
  onClear?(): void;
}

/** A form row that opens a picker. */
export function PickerRow({ icon, title, selection, placeholder, error, onPress, onClear }: PickerRowProps) {
  const { t } = useTranslation();
  const isClearable = Boolean(selection) && onClear !== undefined;
  return (
    <Column gap="sm">
      <View style={styles.row}>
        <ListRow
          icon={icon}
          title={title}
          description={selection ?? undefined}
          value={selection ? undefined : placeholder}
          trailing={isClearable ? <View style={styles.clearButtonSpace} /> : undefined}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        />
        {isClearable && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              size={18}
              variant="plain"
              color="textSecondary"
              label={t('compose.clear', { title })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      {error ? <Hint tone="danger" text={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  clearButtonSpace: { width: TOUCH_TARGET - spacing.md },
  // A sibling of the row, because a control inside another is unreachable for screen readers.
  clearButton: { position: 'absolute', end: -spacing.md },
});
