import {
  FieldLayout,
  useFieldStyles,
  type FieldLayoutProps,
} from './FieldLayout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type SelectFieldProps = FieldLayoutProps & {
  /** Display text of the current choice. */
  value?: string;
  placeholder?: string;
  icon?: IconName;
  /** Hides the chevron, for a field that shares its row. */
  compact?: boolean;
  /** Marks the field when its error is shown elsewhere. */
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A field that opens a picker. Its accessible name is "label, value". */
export function SelectField({
  value,
  placeholder,
  icon,
  compact = false,
  invalid = false,
  disabled = false,
  onPress,
  ...layoutProps
}: SelectFieldProps) {
  const styles = useFieldStyles();
  return (
    <FieldLayout {...layoutProps}>
      <Touchable
        aria-label={
          value ? `${layoutProps.label}, ${value}` : layoutProps.label
        }
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          styles.box,
          (invalid || Boolean(layoutProps.error)) && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} />}
        <Typography
          color={value ? 'textPrimary' : 'textSecondary'}
          style={styles.value}
        >
          {value || placeholder}
        </Typography>
        {!compact && (
          <Icon name="chevron-down" size={18} color="textSecondary" />
        )}
      </Touchable>
    </FieldLayout>
  );
}
