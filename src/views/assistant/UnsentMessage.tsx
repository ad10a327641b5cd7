import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import type { UnsentQuestion } from '../../models/assistant';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { createThemedStyles } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';
import type { AssistantViewModel } from '../../viewmodels/assistant/useAssistantViewModel';
import { QuestionBubble, ReplyBubble } from './Bubble';

type Props = {
  unsent: UnsentQuestion;
  chat: Pick<
    AssistantViewModel,
    'isSending' | 'retryQuestion' | 'discardQuestion'
  >;
};

const DOT_SIZE = 8;

export function UnsentMessage({ unsent, chat }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dot = (
    <Skeleton width={DOT_SIZE} height={DOT_SIZE} style={styles.dot} />
  );

  return (
    <View style={styles.container}>
      <QuestionBubble text={unsent.question.text} />
      {unsent.errorMessage === undefined ? (
        <ReplyBubble
          accessible
          role="progressbar"
          aria-label={t('assistant.thinking')}
        >
          <Row gap="xs">
            {dot}
            {dot}
            {dot}
          </Row>
        </ReplyBubble>
      ) : (
        <Notice
          tone="danger"
          title={t('assistant.notSent')}
          text={unsent.errorMessage}
        >
          <Row justify="flex-end" wrap style={styles.actions}>
            <Button
              compact
              variant="secondary"
              label={t('common.discard')}
              onPress={() => chat.discardQuestion(unsent)}
            />
            <Button
              compact
              icon="refresh-cw"
              label={t('common.retry')}
              disabled={chat.isSending}
              onPress={() => chat.retryQuestion(unsent)}
            />
          </Row>
        </Notice>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacingScale.md },
  actions: { marginTop: spacingScale.xs },
  dot: { marginVertical: 6, backgroundColor: colors.textSecondary },
}));
