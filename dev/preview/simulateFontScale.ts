import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';
import { getPhoneSettings, subscribeToPhoneSettings } from './phoneSettings';

type ForwardRefComponent = {
  render: (props: TextProps, ref: unknown) => ReactNode;
};

function scaleTextStyle(props: TextProps, fontScale: number): TextProps {
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function updateWindowFontScale(): void {
  Dimensions.get('window').fontScale = getPhoneSettings().fontScale;
}

/**
 * Applies the simulated phone's `fontScale`, which react-native-web fixes at 1,
 * to `useWindowDimensions`, `Text` and `TextInput`. Call it before the first render.
 * `adjustsFontSizeToFit` is not simulated.
 */
export function simulateFontScale(): void {
  updateWindowFontScale();
  Dimensions.addEventListener('change', updateWindowFontScale);
  subscribeToPhoneSettings(() => {
    if (Dimensions.get('window').fontScale !== getPhoneSettings().fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });

  for (const component of [Text, TextInput]) {
    const forwardRefComponent = component as unknown as ForwardRefComponent;
    const { render } = forwardRefComponent;
    forwardRefComponent.render = function ScaledText(props, ref) {
      const { fontScale } = useWindowDimensions();
      return render(scaleTextStyle(props, fontScale), ref);
    };
  }
}
