import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { palette } from './tokens';

/** The product mark, for a gradient background. */
export function BrandMark({ size = 68 }: { size?: number }) {
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name="clock" size={size / 2} color="onBrand" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.headerBorder,
  },
});
