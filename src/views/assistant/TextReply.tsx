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
import { spacingScale } from '../../ui/tokens';
import { useOpenApp } from '../apps/useOpenApp';
import { ReplyBubble } from './Bubble';
import { HighlightedText } from './HighlightedText';
import { RecordLink } from './RecordLink';

type Props = {
  message: AssistantMessage;
  isSending: boolean;
  onChoose: (question: AssistantQuestion) => void;
};

export function TextReply({ message, isSending, onChoose }: Props) {
  const { navigate } = useNavigation<RootNavigation>();
  const openApp = useOpenApp();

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
        <View style={styles.lines}>
          {message.text.split('\n').map((line, index) => (
            <HighlightedText
              key={index}
              text={line}
              highlights={message.highlights}
            />
          ))}
        </View>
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
  lines: { gap: 6 },
  reply: { gap: spacingScale.sm },
});
