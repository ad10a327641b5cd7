import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacingScale } from './tokens';

type Props = ViewProps & {
  gap?: keyof typeof spacingScale;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        wrap && styles.wrap,
        { gap: spacingScale[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
