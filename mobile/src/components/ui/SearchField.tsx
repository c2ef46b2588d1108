import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon={X} variant="plain" label={t('common.clear')} onPress={() => onChange('')} />
  );
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} color="textTertiary" />}
      trailing={value !== '' && clearButton}
      frameStyle={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingEnd: 2 },
});
