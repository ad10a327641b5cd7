import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonInfoCells } from '../../ui/SkeletonCards';
import { cornerRadii } from '../../ui/tokens';

export function OrderDetailSkeleton() {
  return (
    <>
      <Card>
        <SkeletonInfoCells />
        <SkeletonInfoCells />
      </Card>
      <Row gap="md">
        <Skeleton height={84} radius={cornerRadii.card} style={styles.tile} />
        <Skeleton height={84} radius={cornerRadii.card} style={styles.tile} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
