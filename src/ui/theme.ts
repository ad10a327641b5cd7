import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  darkTones,
  lightTones,
  palette,
  type Tone,
  type ToneColors,
} from './tokens';

const lightColors = {
  page: palette.slate50,
  card: palette.white,
  /** Background of a field or an info cell inside a card. */
  field: palette.slate50,
  subtle: palette.slate100,
  border: palette.slate200,
  /** The unfilled part of a progress bar, visible on a card and on a field. */
  track: palette.slate200,
  tint: palette.blue50,
  /** Dims the screen behind a dialog or a sheet. */
  backdrop: palette.lightBackdrop,
  textPrimary: palette.slate900,
  textBody: palette.slate700,
  textSecondary: palette.slate500,
  accent: palette.blue600,
  /** Solid brand background for `onBrand` text. */
  brand: palette.blue600,
  onBrand: palette.white,
  onBrandSecondary: palette.blue100,
};

export type ThemeColors = Record<keyof typeof lightColors, string>;

export type Theme = {
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<Tone, ToneColors>;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    page: palette.slate950,
    card: palette.slate900,
    field: palette.slate800,
    subtle: palette.slate800,
    border: palette.slate800,
    track: palette.slate700,
    tint: palette.blue950,
    backdrop: palette.darkBackdrop,
    textPrimary: palette.slate100,
    textBody: palette.slate300,
    textSecondary: palette.slate400,
    accent: palette.blue400,
  },
  tones: darkTones,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** A theme color, or the text color of a tone. */
export type ColorName = keyof ThemeColors | Tone;

export function resolveColor(
  { colors, tones }: Theme,
  name: ColorName,
): string {
  return name in tones
    ? tones[name as Tone].text
    : colors[name as keyof ThemeColors];
}
