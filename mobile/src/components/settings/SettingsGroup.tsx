import type { ReactNode } from 'react';

import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="none">
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}
