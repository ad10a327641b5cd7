import { useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { MAX_QUESTION_LENGTH } from '../../models/assistant';
import { Chip } from '../../ui/Chip';
import { useFieldStyles } from '../../ui/FieldLayout';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { createThemedStyles, useTheme } from '../../ui/theme';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacingScale,
} from '../../ui/tokens';

type Props = {
  suggestions: string[];
  isSending: boolean;
  onSend: (text: string) => void;
};

export function Composer({ suggestions, isSending, onSend }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // The server counts code points, not UTF-16 units.
  const length = [...text.trim()].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = length > 0 && !isTooLong && !isSending;

  function send(): void {
    if (canSend) {
      onSend(text.trim());
      setText('');
    }
  }

  return (
    <View>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              disabled={isSending}
              onPress={() => onSend(suggestion)}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.bar}>
        <Row>
          <View
            style={[
              fieldStyles.box,
              styles.box,
              isFocused && fieldStyles.focused,
              isTooLong && fieldStyles.invalid,
            ]}
          >
            <TextInput
              testID="question"
              aria-label={t('assistant.placeholder')}
              placeholder={t('assistant.placeholder')}
              placeholderTextColor={colors.textSecondary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              value={text}
              onChangeText={setText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              returnKeyType="send"
              submitBehavior="submit"
              onSubmitEditing={send}
              style={[fieldStyles.input, styles.input]}
            />
          </View>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('assistant.send')}
            disabled={!canSend}
            onPress={send}
          />
        </Row>
        {isTooLong && (
          <Typography role="alert" variant="footnote" color="danger">
            {t('assistant.tooLong', { length, maxLength: MAX_QUESTION_LENGTH })}
          </Typography>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  suggestions: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  bar: {
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  box: { flex: 1, minHeight: MIN_TOUCH_TARGET },
  input: { paddingVertical: 10 },
}));
