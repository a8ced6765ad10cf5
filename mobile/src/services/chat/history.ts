import { MESSAGE_PAGE_SIZE, messageSchema, type Message, type RoomId } from '@stargazing/core/chat';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { z } from 'zod';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { CHAT_KEY, editQuery } from './liveQueries';

const pageSchema = z.object({
  /** Newest first, as are the pages. */
  messages: messageSchema.array(),
  /** The position that the next page is before, or null at the start of the room. */
  olderThan: z.int().nullable(),
});

const historySchema = z.object({
  pages: pageSchema.array(),
  pageParams: z.int().nullable().array(),
});

type Page = z.infer<typeof pageSchema>;
type History = InfiniteData<Page, number | null>;

const pageOf = (messages: Message[]): Page => ({
  messages,
  olderThan: messages[MESSAGE_PAGE_SIZE - 1]?.position ?? null,
});

export const historyQuery = (roomId: RoomId) =>
  infiniteQueryOptions({
    queryKey: [...CHAT_KEY, 'history', roomId],
    async queryFn({ pageParam, signal }) {
      const oldestFirst = await api.get(`/rooms/${roomId}/messages`, messageSchema.array(), {
        params: { before: pageParam },
        signal,
      });
      return pageOf(oldestFirst.reverse());
    },
    initialPageParam: null as number | null,
    getNextPageParam: page => page.olderThan,
    staleTime: 0,
    meta: { savedAs: historySchema },
  });

function withMessage(history: History, message: Message): History {
  // A message from before every loaded page belongs in none, and arrives with its own.
  const home = history.pages.find(page => (page.olderThan ?? 0) <= message.position);
  const pages = history.pages.map(page => {
    const others = page.messages.filter(({ id }) => id !== message.id);
    return page === home
      ? { ...page, messages: [message, ...others].sort((a, b) => b.position - a.position) }
      : page;
  });
  return { ...history, pages };
}

function newestPageOf(history: History): History {
  const messages = history.pages.flatMap(page => page.messages).slice(0, MESSAGE_PAGE_SIZE);
  return { pages: [pageOf(messages)], pageParams: [null] };
}

/** A room that is not open keeps one page, so that neither its saved copy nor its refetch grows. */
export function trimHistory(roomId: RoomId): void {
  const { queryKey } = historyQuery(roomId);
  if (!queryClient.getQueryCache().find({ queryKey })?.isActive()) {
    queryClient.setQueryData(queryKey, history => history && newestPageOf(history));
  }
}

export function showMessage(message: Message): void {
  editQuery(historyQuery(message.roomId).queryKey, history => withMessage(history, message));
  trimHistory(message.roomId);
}

export function markHidden(roomId: RoomId, messageId: string): void {
  editQuery(historyQuery(roomId).queryKey, history => {
    const message = history.pages.flatMap(page => page.messages).find(({ id }) => id === messageId);
    return message ? withMessage(history, { ...message, state: 'hidden' }) : history;
  });
}
