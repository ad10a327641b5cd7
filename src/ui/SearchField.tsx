import { TextInput, View, type TextInputProps } from 'react-native';
import { useFieldStyles } from './FieldLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createThemedStyles, useTheme } from './theme';
import { elevations, MAX_FONT_SCALE, spacingScale } from './tokens';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';

type Props = Pick<TextInputProps, 'autoFocus' | 'maxLength'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  clearLabel: string;
};

export function SearchField({ clearLabel, ...inputProps }: Props) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();

  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={registerTarget}
        onBlur={unregisterTarget}
        style={[fieldStyles.input, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="x"
          label={clearLabel}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 46,
    paddingRight: 0,
    backgroundColor: colors.card,
    ...elevations.card,
  },
  input: { marginRight: spacingScale.xs, fontSize: 14 },
}));
