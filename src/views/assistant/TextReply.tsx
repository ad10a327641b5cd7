import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type {
  AssistantLink,
  AssistantMessage,
  AssistantQuestion,
} from '../../models/assistant';
import type { RootNavigation } from '../../navigation/routes';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';
import { useOpenApp } from '../apps/useOpenApp';
import { ReplyBubble } from './Bubble';
import { RecordLink } from './RecordLink';
import { splitHighlights } from './splitHighlights';

type Props = {
  message: AssistantMessage;
  isSending: boolean;
  onChoose: (question: AssistantQuestion) => void;
};

export function TextReply({ message, isSending, onChoose }: Props) {
  const { navigate } = useNavigation<RootNavigation>();
  const openApp = useOpenApp();
  const segments = splitHighlights(message.text, message.highlights);

  function openLink({ target, requestId }: AssistantLink): void {
    if (target !== 'request') {
      openApp({ id: target, route: target });
    } else if (requestId) {
      navigate('RequestDetail', { requestId });
    }
  }

  return (
    <View style={styles.reply}>
      <ReplyBubble testID="reply" aria-live="polite">
        <Typography selectable color="textPrimary">
          {segments.map(({ text, isHighlighted }, index) =>
            isHighlighted ? (
              <Typography key={index} variant="bodyStrong">
                {text}
              </Typography>
            ) : (
              text
            ),
          )}
        </Typography>
        {message.links.map(link => (
          <RecordLink
            key={link.requestId ?? link.target}
            label={link.label}
            onPress={() => openLink(link)}
          />
        ))}
      </ReplyBubble>
      {message.choices.length > 0 && (
        <Row wrap>
          {message.choices.map(({ label, text, intent }) => (
            <Chip
              key={label}
              label={label}
              disabled={isSending}
              onPress={() => onChoose({ text, intent })}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacingScale.sm },
});
