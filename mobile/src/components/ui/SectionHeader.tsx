import type { ReactNode } from 'react';

import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end: a string such as a count, or a control. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <Row justify="space-between">
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text variant="caption">{trailing}</Text> : trailing}
    </Row>
  );
}
