import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePagedQuery } from '../../context/useRemoteQuery';
import type {
  AssistantMessage,
  AssistantReply,
  CardValues,
} from '../../models/assistant';
import type { Page } from '../../models/remoteState';
import { listMessages } from '../../services/assistantService';

// Cards show the state of requests, so the history is refetched with them.
const HISTORY_KEY = ['requests', 'assistantMessages'] as const;

type History = InfiniteData<Page<AssistantMessage>>;

function prependReply(
  history: History,
  { question, ...reply }: AssistantReply,
): History {
  const [newest, ...older] = history.pages;
  const others = newest.items.filter(
    ({ id }) => id !== reply.id && id !== question.id,
  );
  const items = [reply, question, ...others];
  return { ...history, pages: [{ ...newest, items }, ...older] };
}

/** The stored messages, newest first. */
export function useMessageHistory() {
  const queryClient = useQueryClient();
  const history = usePagedQuery({
    queryKey: HISTORY_KEY,
    loadPage: listMessages,
  });

  const refetch = useCallback(
    () => queryClient.invalidateQueries({ queryKey: HISTORY_KEY }),
    [queryClient],
  );

  function addReply(reply: AssistantReply): void {
    const cached = queryClient.getQueryData<History>(HISTORY_KEY);
    const isFetching = queryClient.isFetching({ queryKey: HISTORY_KEY }) > 0;
    if (cached) {
      queryClient.setQueryData(HISTORY_KEY, prependReply(cached, reply));
    }
    // A fetch that started before the reply would replace it with older data.
    if (!cached || isFetching) {
      queryClient
        .cancelQueries({ queryKey: HISTORY_KEY }, { revert: false })
        .then(refetch);
    }
  }

  return { history, addReply, refetch };
}

/** Returns the draft of a card in the loaded history, to prefill the request form. */
export function useCardDraft(messageId?: string): CardValues | undefined {
  const action = useQueryClient()
    .getQueryData<History>(HISTORY_KEY)
    ?.pages.flatMap(page => page.items)
    .find(message => message.id === messageId)?.action;
  return action?.type === 'submitRequest' ? action.draft : undefined;
}
