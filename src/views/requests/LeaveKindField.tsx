import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { FieldLayout, useFieldStyles } from '../../ui/FieldLayout';
import { Icon } from '../../ui/Icon';
import { SelectField } from '../../ui/SelectField';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';

type Props = {
  leaveKinds: string[];
  value: string;
  error?: string;
  onChange: (leaveKind: string) => void;
};

/** The platform's picker is a wheel on iOS, so it opens in a sheet. On Android it is a field. */
export function LeaveKindField({ leaveKinds, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('requests.form.leaveKind');

  const items = leaveKinds.map(name => (
    <Picker.Item key={name} value={name} label={name} />
  ));
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (leaveKind: string) => onChange(leaveKind),
  };

  if (Platform.OS === 'ios') {
    return (
      <>
        <SelectField
          label={label}
          icon="sun"
          value={value}
          error={error}
          onPress={() => setIsSheetOpen(true)}
        />
        <Sheet
          visible={isSheetOpen}
          hasWheelPicker
          title={label}
          onClose={() => setIsSheetOpen(false)}
        >
          <Picker {...pickerProps} itemStyle={{ color: colors.textPrimary }}>
            {items}
          </Picker>
          <Button
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      </>
    );
  }
  return (
    <FieldLayout label={label} error={error}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
        <Icon name="sun" />
        <Picker
          {...pickerProps}
          mode="dropdown"
          dropdownIconColor={colors.textSecondary}
          style={[
            fieldStyles.input,
            styles.picker,
            { backgroundColor: colors.field },
          ]}
        >
          {items}
        </Picker>
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: 0, minHeight: 50, borderWidth: 0 },
});
