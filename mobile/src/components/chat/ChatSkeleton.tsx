import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Column } from '../ui/Stack';

const BUBBLE_WIDTHS = ['62%', '44%', '70%'] as const;

export function ChatSkeleton() {
  return (
    <SkeletonGroup grows justify="flex-end">
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 ? 'flex-end' : 'flex-start'}>
          <Skeleton width={width} height={44} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
