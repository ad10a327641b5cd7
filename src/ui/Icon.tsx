import glyphMap from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import { resolveColor, useTheme, type ColorName } from './theme';

export type IconName = FeatherIconName;

export function isIconName(name: string): name is IconName {
  return Object.keys(glyphMap).includes(name);
}

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'accent' }: Props) {
  const theme = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(theme, color)}
    />
  );
}
