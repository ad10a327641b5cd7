import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { cornerRadii, spacingScale } from './tokens';

type Props = {
  label: string;
  onPress: () => void;
  /** Set on a tab screen, where the tab bar already covers the bottom inset. */
  aboveTabBar?: boolean;
};

export function FloatingButton({ label, onPress, aboveTabBar = false }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = spacingScale.lg + (aboveTabBar ? 0 : insets.bottom);
  return (
    <Button
      label={label}
      icon="plus"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacingScale.lg,
    paddingHorizontal: spacingScale.xl,
    borderRadius: cornerRadii.pill,
    overflow: 'hidden',
  },
});
