import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonInfoCells } from '../../ui/SkeletonCards';

export function RequestSummarySkeleton() {
  return (
    <Card>
      <Skeleton width="35%" height={10} />
      <Skeleton width="55%" height={20} />
      <SkeletonInfoCells />
    </Card>
  );
}

export function RequestSectionsSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="45%" />
        <Skeleton height={8} />
      </Card>
      <Skeleton width="25%" height={16} />
      <Card>
        {[0, 1, 2].map(stepIndex => (
          <Row key={stepIndex} gap="md">
            <Skeleton width={30} height={30} radius={15} />
            <Skeleton width="55%" />
          </Row>
        ))}
      </Card>
    </>
  );
}
