import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { CardValues } from '../../models/assistant';
import type { RemoteState } from '../../models/remoteState';
import { getMessage } from '../../services/assistantService';

type RequestDraft = Partial<CardValues> & { assistantMessageId: string };

/** Loads the draft of a card, to prefill the request form. Loads nothing without an ID. */
export function useRequestDraft(messageId?: string): RemoteState<RequestDraft> {
  return useRemoteQuery({
    queryKey: ['requests', 'assistantDraft', messageId],
    enabled: messageId !== undefined,
    isTransient: true,
    async load(api) {
      const { id, action } = await getMessage(api, messageId as string);
      const draft = action?.type === 'submitRequest' ? action.draft : {};
      return { ...draft, assistantMessageId: id };
    },
  });
}
