import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { Typography } from '../../ui/Typography';
import { useTheme } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';
import type { ChatRow } from '../../viewmodels/assistant/chatRows';
import type { AssistantViewModel } from '../../viewmodels/assistant/useAssistantViewModel';
import { ActionCard } from './ActionCard';
import { QuestionBubble } from './Bubble';
import { TextReply } from './TextReply';
import { UnsentMessage } from './UnsentMessage';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

export function ChatList({ chat }: { chat: AssistantViewModel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLongDate } = useFormatter();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const { history, rows, isSending } = chat;

  // A question can be sent while the list is scrolled to older messages.
  useEffect(() => {
    if (isSending) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isSending]);

  function renderRow(row: ChatRow) {
    switch (row.type) {
      case 'date':
        return (
          <Typography variant="caption" align="center">
            {formatLongDate(row.date)}
          </Typography>
        );
      case 'question':
        return <QuestionBubble text={row.message.text} />;
      case 'unsent':
        return <UnsentMessage unsent={row.unsent} chat={chat} />;
      case 'reply':
        return row.message.action ? (
          // The key keeps a recycled row from inheriting another card's state.
          <ActionCard
            key={row.key}
            message={row.message}
            onPunch={chat.clock.openConfirmation}
          />
        ) : (
          <TextReply
            message={row.message}
            isSending={isSending}
            onChoose={chat.askQuestion}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="chat"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      onStartReached={history.loadMore}
      ListHeaderComponent={
        <View style={styles.header}>
          {history.isLoadingMore && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          )}
        </View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the indicator does not move the messages.
  header: { height: spacingScale.xxl, justifyContent: 'center' },
  row: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.md },
});
