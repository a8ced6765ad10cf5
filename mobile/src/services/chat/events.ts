import { chatEventSchema, type ChatEvent, type ChatRequest } from '@stargazing/core/chat';
import { socket } from '../socket';

export const ANSWER_TIMEOUT_MS = 8000;

export type EventOf<Type> = Extract<ChatEvent, { type: Type }>;

export const sendChatFrame = (frame: ChatRequest): boolean => socket.send(frame);

/** Gives a function that stops listening. */
export const onChatEvent = <Type extends ChatEvent['type']>(
  type: Type,
  hear: (event: EventOf<Type>) => unknown
): (() => void) =>
  socket.subscribe(type, chatEventSchema, event => void hear(event as EventOf<Type>));
