import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { RemoteStatus } from '../../components/RemoteStatus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../i18n';
import { EmptyList } from '../../ui/EmptyList';
import { useAssistantViewModel } from '../../viewmodels/assistant/useAssistantViewModel';
import { ClockSheet } from '../clock/ClockSheet';
import { ChatList } from './ChatList';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';

export function AssistantScreen() {
  const { t } = useTranslation();
  const chat = useAssistantViewModel();
  const { history } = chat;
  const status = <RemoteStatus query={history} skeleton={<ChatSkeleton />} />;
  const isStale = history.isOffline || history.errorMessage !== undefined;
  // On a small phone, the suggestions would cover the error's Retry button.
  const hasLoadFailed = isStale && !history.data;

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader variant="list" title={t('tabs.Assistant')}>
          {history.data && isStale && status}
        </ScreenHeader>
        {chat.rows.length > 0 ? (
          <ChatList chat={chat} />
        ) : (
          <ScrollContent>
            {history.data ? (
              <EmptyList
                icon="message-circle"
                title={t('assistant.empty.title')}
                message={t('assistant.empty.message')}
                action={{
                  label: t('assistant.empty.action'),
                  onPress: () =>
                    chat.askQuestion({ text: t('assistant.empty.action') }),
                }}
              />
            ) : (
              status
            )}
          </ScrollContent>
        )}
        <Composer
          suggestions={hasLoadFailed ? [] : chat.suggestions}
          isSending={chat.isSending}
          onSend={text => chat.askQuestion({ text })}
        />
      </KeyboardAvoidingView>
      <ClockSheet clock={chat.clock} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
