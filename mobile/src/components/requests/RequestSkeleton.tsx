import { Card } from '../ui/Card';
import { Skeleton, SkeletonGroup, SkeletonIdentity } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { JOB_STAGES } from './stages';

/** Placeholders in the shape of a job: its notice, the other participant and the timeline. */
export function RequestSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={88} />
      <Card>
        <SkeletonIdentity />
      </Card>
      <Card>
        <Column>
          {JOB_STAGES.map((stage) => (
            <Row key={stage} gap="md">
              <Skeleton width={18} height={18} />
              <Skeleton width="35%" />
            </Row>
          ))}
        </Column>
      </Card>
    </SkeletonGroup>
  );
}
