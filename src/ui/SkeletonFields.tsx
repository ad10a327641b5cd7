import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';
import { cornerRadii, spacingScale } from './tokens';

/** Placeholders for `count` labelled form fields. */
export function SkeletonFields({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.field}>
      <Skeleton width="30%" />
      <Skeleton height={52} radius={cornerRadii.field} />
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.md },
});
