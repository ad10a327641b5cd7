import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { resolveColor, useTheme, type ColorName } from './theme';
import { fontFamilies, MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE } from './tokens';

export type TypographyVariant = keyof typeof variantStyles;

type Props = TextProps & {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses fixed-width digits, so that a ticking time does not shift. */
  tabular?: boolean;
};

const defaultColors: Partial<Record<TypographyVariant, ColorName>> = {
  caption: 'textSecondary',
  footnote: 'textSecondary',
  label: 'textBody',
  body: 'textBody',
};

const HEADING_VARIANTS: TypographyVariant[] = ['heading', 'display', 'clock'];

export function Typography({
  variant = 'body',
  color,
  align,
  tabular = false,
  style,
  ...textProps
}: Props) {
  const theme = useTheme();
  const colorName = color ?? defaultColors[variant] ?? 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant)
          ? MAX_HEADING_FONT_SCALE
          : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        variantStyles[variant],
        tabular && styles.tabular,
        { color: resolveColor(theme, colorName), textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
  },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  title: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  clock: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 52,
    lineHeight: 60,
    letterSpacing: -1.5,
  },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
