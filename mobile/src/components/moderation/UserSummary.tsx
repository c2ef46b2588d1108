import type { ReactNode } from 'react';

import { formatName } from '../../format/names';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface UserSummaryProps {
  name: string | null;
  detail: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function UserSummary({ name, detail, children }: UserSummaryProps) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column gap="none" grows>
        <Text variant="cardTitle" numberOfLines={2}>
          {formatName(name)}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </Column>
      {children}
    </Row>
  );
}
