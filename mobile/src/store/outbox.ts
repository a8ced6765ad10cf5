import { roomIdSchema, type RoomId } from '@stargazing/core/chat';
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './savedAs';

const unsentSchema = z.object({
  clientId: z.string(),
  senderId: z.string(),
  roomId: roomIdSchema,
  text: z.string(),
  /** Why the server refused it. It then waits for the person to decide. */
  refusal: z.string().nullable(),
});

const savedOutboxSchema = z.object({
  /** Oldest first. */
  unsent: z.array(unsentSchema),
  drafts: z.partialRecord(roomIdSchema, z.string()),
  /** How far each room has been read, where the server has yet to hear of it. */
  readMarks: z.partialRecord(roomIdSchema, z.int()).default({}),
});

export type Unsent = z.infer<typeof unsentSchema>;

interface Outbox extends z.infer<typeof savedOutboxSchema> {
  /** Whether the rate limit is what holds the next message back. */
  pacing: boolean;
  /** The `clientId` that has gone out and awaits its answer, and so cannot be cancelled. */
  awaited: string | null;
}

export const EMPTY_OUTBOX: Outbox = {
  unsent: [],
  drafts: {},
  readMarks: {},
  pacing: false,
  awaited: null,
};

export const useOutbox = create<Outbox>()(
  persist(() => EMPTY_OUTBOX, savedAs('outbox', savedOutboxSchema))
);

export function setDraft(roomId: RoomId, text: string): void {
  useOutbox.setState(({ drafts }) => ({ drafts: { ...drafts, [roomId]: text } }));
}

/** One write takes the text from the draft to the queue, so a crash leaves it in exactly one. */
export function queueMessage(senderId: string, roomId: RoomId, text: string): void {
  useOutbox.setState(({ unsent, drafts }) => ({
    unsent: [...unsent, { clientId: nanoid(), senderId, roomId, text, refusal: null }],
    drafts: { ...drafts, [roomId]: '' },
  }));
}

export function removeUnsent(clientId: string): void {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.filter(entry => entry.clientId !== clientId),
  }));
}

/** With null, the message is tried again. */
export function setRefusal(clientId: string, refusal: string | null): void {
  useOutbox.setState(({ unsent }) => ({
    unsent: unsent.map(entry => (entry.clientId === clientId ? { ...entry, refusal } : entry)),
  }));
}

export function returnToDraft({ clientId, roomId, text }: Unsent): void {
  setDraft(roomId, [useOutbox.getState().drafts[roomId], text].filter(Boolean).join('\n'));
  removeUnsent(clientId);
}

export function queueReadMark(roomId: RoomId, position: number): void {
  useOutbox.setState(({ readMarks }) => ({ readMarks: { ...readMarks, [roomId]: position } }));
}

/** Leaves a mark that has moved on since it was sent. */
export function dropReadMark(roomId: RoomId, sent: number): void {
  const { [roomId]: position, ...others } = useOutbox.getState().readMarks;
  if (position === sent) {
    useOutbox.setState({ readMarks: others });
  }
}
