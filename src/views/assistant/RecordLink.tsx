import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { spacingScale } from '../../ui/tokens';

type Props = { label: string; onPress: () => void };

export function RecordLink(props: Props) {
  return (
    <Button
      {...props}
      variant="text"
      trailingIcon="chevron-right"
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the container's bottom padding.
  link: {
    alignSelf: 'flex-start',
    gap: spacingScale.xs,
    marginBottom: -spacingScale.sm,
    paddingHorizontal: 0,
  },
});
