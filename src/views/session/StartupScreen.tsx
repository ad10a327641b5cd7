import { StyleSheet } from 'react-native';
import { BrandMark } from '../../ui/BrandMark';
import { Gradient } from '../../ui/Gradient';
import { gradientStops } from '../../ui/tokens';

export function StartupScreen() {
  return (
    <Gradient colors={gradientStops.listHeader} style={styles.screen}>
      <BrandMark size={88} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
