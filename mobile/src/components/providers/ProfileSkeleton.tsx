import { Skeleton, SkeletonGroup } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

function SkeletonTiles({ count, height }: { count: number; height: number }) {
  return (
    <Row>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} grows>
          <Skeleton height={height} />
        </Column>
      ))}
    </Row>
  );
}

/** Placeholders in the shape of `ProfileSummary`. */
export function ProfileSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Row gap="md">
        <Skeleton width={64} height={64} />
        <Column gap="sm" grows>
          <Skeleton width="55%" height={20} />
          <Skeleton width="35%" />
        </Column>
      </Row>
      <Column gap="sm">
        <SkeletonTiles count={2} height={74} />
        <SkeletonTiles count={2} height={74} />
      </Column>
      <Column gap="sm">
        <Skeleton />
        <Skeleton width="70%" />
      </Column>
      <SkeletonTiles count={3} height={108} />
    </SkeletonGroup>
  );
}
