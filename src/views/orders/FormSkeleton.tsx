import { Fragment } from 'react';
import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';
import { cornerRadii } from '../../ui/tokens';

const FIELD_KEYS = [1, 2, 3, 4];

export function FormSkeleton() {
  return (
    <Card>
      {FIELD_KEYS.map(key => (
        <Fragment key={key}>
          <Skeleton width="30%" />
          <Skeleton height={48} radius={cornerRadii.field} />
        </Fragment>
      ))}
    </Card>
  );
}
