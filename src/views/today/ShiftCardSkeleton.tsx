import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';
import { cornerRadii, spacingScale } from '../../ui/tokens';

export function ShiftCardSkeleton() {
  return (
    <Card>
      <View style={styles.lines}>
        <Skeleton width="35%" height={16} />
        <Skeleton width="28%" />
      </View>
      <View style={styles.lines}>
        <Skeleton height={8} />
        <Skeleton width="40%" height={10} />
      </View>
      <Skeleton height={68} radius={cornerRadii.card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacingScale.sm, paddingVertical: 2 },
});
