import { useMutation } from '@tanstack/react-query';
import { refreshChat } from '@services/chat/moderation';
import { describeError } from '@services/requestError';

export interface ChatChange {
  /** Tells apart the buttons that share this hook, so that only the pressed one is busy. */
  key: string;
  request: () => Promise<unknown>;
  onDone?: () => void;
}

/** Runs one block, report or moderator's decision at a time, then shows its effect. */
export function useChatChange() {
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: ({ request }: ChatChange) => request().then(refreshChat),
  });
  return {
    error: error && describeError(error),
    failedKey: error && variables?.key,
    reset,
    buttonFor: (change: ChatChange) => ({
      onPress: () => mutate(change, { onSuccess: () => change.onDone?.() }),
      busy: isPending && variables.key === change.key,
      disabled: isPending,
    }),
  };
}
