import { Card } from '../../ui/Card';
import { SkeletonFields } from '../../ui/SkeletonFields';

export function FormSkeleton() {
  return (
    <Card>
      <SkeletonFields count={4} />
    </Card>
  );
}
