import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Follows the phone's color scheme with one subscription, so every component switches in the same render. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
