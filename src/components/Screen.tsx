import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../ui/theme';

export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
