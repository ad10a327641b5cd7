import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';
import { palette } from './tokens';

type Props = Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: Props) {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          thumbColor={palette.white}
          trackColor={{ false: tones.neutral.strip, true: colors.brand }}
        />
      }
    />
  );
}
