import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import type { Tone } from './Tag';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string | null;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

/** Explains in place what has happened. */
export function Notice({ icon, title, message, tone = 'neutral', children }: NoticeProps) {
  return (
    <Card variant={tone === 'accent' ? 'accent' : 'default'}>
      <Row gap="md" align="flex-start">
        <Icon icon={icon} size={22} color={tone === 'neutral' ? 'textSecondary' : tone} />
        <Column gap="none" grows>
          <Text weight="semibold">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
