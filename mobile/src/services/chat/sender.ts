import { SEND_INTERVAL_MS } from '@stargazing/core/chat';
import { removeUnsent, setRefusal, useOutbox } from '@store/outbox';
import { socket } from '../socket';
import { ANSWER_TIMEOUT_MS, onChatEvent, sendChatFrame, type EventOf } from './events';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const NOT_WORTH_RETRYING = ['muted', 'invalid_input'];

/**
 * The one sender of the outbox: a message at a time, in order, each kept until the server has
 * answered it. A repeat is harmless, as the server knows it by its `clientId`.
 */
export function startSending(senderId: string): () => void {
  const awaited = () => useOutbox.getState().awaited;
  /** Set while waiting, whether for an answer or for the next turn. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function sendNext() {
    const next = useOutbox
      .getState()
      .unsent.find(entry => entry.senderId === senderId && entry.refusal === null);
    if (!next || timer !== undefined) {
      return;
    }
    const { roomId, text, clientId } = next;
    if (sendChatFrame({ type: 'send', roomId, text, clientId })) {
      timer = setTimeout(replaceDeadSocket, ANSWER_TIMEOUT_MS);
      useOutbox.setState({ awaited: clientId });
    }
  }

  function replaceDeadSocket() {
    backOff();
    socket.reconnect();
  }

  function rest(ms: number, { pacing = false } = {}) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      useOutbox.setState({ pacing: false });
      sendNext();
    }, ms);
    useOutbox.setState({ pacing, awaited: null });
  }

  const backOff = () => rest(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));

  function accepted(clientId: string) {
    if (clientId === awaited()) {
      failures = 0;
      rest(SEND_INTERVAL_MS, { pacing: true });
    }
    removeUnsent(clientId);
  }

  function refused({ clientId, code, message, retryAfterSeconds }: EventOf<'error'>) {
    if (clientId !== awaited()) {
      return;
    }
    if (NOT_WORTH_RETRYING.includes(code)) {
      setRefusal(clientId, message);
      rest(0);
    } else if (code === 'rate_limited') {
      rest(retryAfterSeconds ? retryAfterSeconds * 1000 : SEND_INTERVAL_MS, { pacing: true });
    } else {
      backOff();
    }
  }

  const stops = [
    onChatEvent('message', message => message.senderId === senderId && accepted(message.clientId)),
    onChatEvent('hidden', ({ clientId }) => clientId && accepted(clientId)),
    onChatEvent('error', refused),
    useOutbox.subscribe(sendNext),
    // An answer owed on the last connection will not come on this one.
    socket.onReady(() => (awaited() ? rest(0) : sendNext())),
  ];
  return () => {
    stops.forEach(stop => stop());
    clearTimeout(timer);
    useOutbox.setState({ pacing: false, awaited: null });
  };
}
