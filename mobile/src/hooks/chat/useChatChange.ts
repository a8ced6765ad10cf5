import { useMutation } from '@tanstack/react-query';
import { refreshChat } from '@services/chat/moderation';
import { describeError } from '@services/requestError';

export interface ChatChange<Outcome> {
  /** Tells apart the buttons that share this hook, so that only the pressed one is busy. */
  key: string;
  request: () => Promise<Outcome>;
  onDone?: (outcome: Outcome) => void;
}

/** Runs one block, report or moderator's decision at a time, then shows its effect. */
export function useChatChange<Outcome>() {
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: ({ request }: ChatChange<Outcome>) => request(),
    onSuccess: refreshChat,
  });
  return {
    error: error && describeError(error),
    failedKey: error && variables?.key,
    reset,
    buttonFor: (change: ChatChange<Outcome>) => ({
      onPress: () => mutate(change, { onSuccess: change.onDone }),
      busy: isPending && variables.key === change.key,
      disabled: isPending,
    }),
  };
}
