import { StyleSheet } from 'react-native';
import { Skeleton } from '../../ui/Skeleton';
import { cornerRadii } from '../../ui/tokens';

const radius = cornerRadii.card;

export function ChatSkeleton() {
  return (
    <>
      <Skeleton
        width="55%"
        height={40}
        radius={radius}
        style={styles.question}
      />
      <Skeleton width="80%" height={88} radius={radius} />
      <Skeleton
        width="45%"
        height={40}
        radius={radius}
        style={styles.question}
      />
      <Skeleton width="70%" height={64} radius={radius} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end' },
});
