import type { ComponentProps } from 'react';

import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

/** A pushed screen whose subject has not loaded. */
export function QueryFallbackScreen({
  title,
  ...props
}: ComponentProps<typeof QueryFallback> & { title?: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollBody>
        <QueryFallback {...props} />
      </ScrollBody>
    </Screen>
  );
}
