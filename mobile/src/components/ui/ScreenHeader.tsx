import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  overline?: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, overline, isTab, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      {!isTab && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column gap="none" grows>
        {overline ? (
          <Text variant="overline" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant={isTab ? 'screenTitle' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      {children ? <Row>{children}</Row> : null}
    </Row>
  );
}
