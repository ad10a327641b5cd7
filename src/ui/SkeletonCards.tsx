import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { cornerRadii, spacingScale } from './tokens';

type Props = { count?: number; withInfoCells?: boolean };

/** Placeholders for cards with an icon, two lines of text and optional info cells. */
export function SkeletonCards({ count = 4, withInfoCells = false }: Props) {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={cornerRadii.field} />
            <View style={styles.lines}>
              <Skeleton width="50%" />
              <Skeleton width="75%" height={8} />
            </View>
          </Row>
          {withInfoCells && <SkeletonInfoCells />}
        </Card>
      ))}
    </View>
  );
}

export function SkeletonInfoCells() {
  return (
    <Row>
      <Skeleton height={44} radius={cornerRadii.cell} style={styles.cell} />
      <Skeleton height={44} radius={cornerRadii.cell} style={styles.cell} />
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacingScale.md },
  lines: { flex: 1, gap: spacingScale.sm },
  cell: { flex: 1 },
});
