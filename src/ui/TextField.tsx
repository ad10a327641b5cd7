import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  FieldLayout,
  useFieldStyles,
  type FieldLayoutProps,
} from './FieldLayout';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useTheme } from './theme';
import { MAX_FONT_SCALE, spacingScale } from './tokens';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';

export type TextFieldProps = FieldLayoutProps &
  TextInputProps & {
    icon?: IconName;
    /** With `secureTextEntry`, the accessible name of the button that reveals the text. */
    revealLabel?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  icon,
  revealLabel,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const canReveal = secureTextEntry && revealLabel !== undefined;

  return (
    <FieldLayout
      label={label}
      error={error}
      hint={hint}
      containerStyle={containerStyle}
    >
      <View
        style={[
          fieldStyles.box,
          canReveal && styles.withButton,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            registerTarget(event);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            unregisterTarget(event);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {canReveal && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={revealLabel}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingRight: spacingScale.xs },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacingScale.md },
});
