import { useController, type UseControllerProps } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { useTranslation } from '../../i18n';
import { MAX_ORDER_TEXT_LENGTH, type SuggestedField } from '../../models/order';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { spacingScale } from '../../ui/tokens';
import type { OrderFormValues } from '../../viewmodels/orders/useOrderFormViewModel';
import { useSuggestions } from '../../viewmodels/orders/useSuggestions';

type Props = UseControllerProps<OrderFormValues, SuggestedField> & {
  icon: IconName;
  /** Called after the return key or a chosen suggestion. */
  onComplete: () => void;
};

/** A text field with the matching values of earlier orders under it. */
export function SuggestingField({
  control,
  name,
  rules,
  icon,
  onComplete,
}: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name, rules });
  const suggestions = useSuggestions(name, field.value);

  function selectSuggestion(suggestion: string): void {
    field.onChange(suggestion);
    onComplete();
  }

  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name={name}
        rules={rules}
        icon={icon}
        label={t(`orders.form.${name}`)}
        maxLength={MAX_ORDER_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onComplete}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.xs },
  suggestions: { gap: spacingScale.sm, paddingVertical: spacingScale.xs },
});
