import { z } from 'zod';
import { boundedInteger, idSchema, instantSchema, tidyName, tidyText, typedText } from '../schemas';
import { MAX_MESSAGE_LENGTH, MAX_MUTE_HOURS } from './rules';

export const ROOM_IDS = [
  'general',
  'beginners',
  'astrophotography',
  'equipment',
  'tonights-sky',
] as const;

export const roomIdSchema = z.enum(ROOM_IDS, `Room must be one of ${ROOM_IDS.join(', ')}`);

export const ROOM_TITLES: Record<RoomId, string> = {
  general: 'General',
  beginners: 'Beginners',
  astrophotography: 'Astrophotography',
  equipment: 'Equipment',
  'tonights-sky': "Tonight's Sky",
};

/** What a sender is told of their own hidden message. Its text stays with the moderators. */
export const hiddenNoteSchema = z.object({
  messageId: idSchema,
  position: z.int(),
  createdAt: instantSchema,
  awaitsReview: z.boolean(),
});

export const roomSchema = z.object({
  id: roomIdSchema,
  title: z.string(),
  order: z.int(),
  unreadCount: z.int(),
  /** The newest position when the count was made, or 0 in an empty room. */
  lastPosition: z.int(),
  /** The reader's latest hidden messages here, newest first. */
  ownHidden: z.array(hiddenNoteSchema).default([]),
});

export const messageTextSchema = typedText('A message', 1, MAX_MESSAGE_LENGTH);
export const clientIdSchema = typedText('clientId', 1, 100);

export const messageSchema = z.object({
  id: idSchema,
  roomId: roomIdSchema,
  /** Its place in the room, counted from 1. Pages and read marks go by it. */
  position: z.int(),
  /** Null once the sender's account is deleted. */
  senderId: idSchema.nullable(),
  /** A random id that a deleted account's messages share, by which they can be blocked. */
  deletedSenderId: idSchema.nullable().default(null),
  senderName: z.string().overwrite(tidyName),
  clientId: z.string(),
  text: z.string().overwrite(tidyText),
  createdAt: instantSchema,
  state: z.enum(['visible', 'hidden']),
  /** Reports that no moderator has reviewed yet. */
  reportCount: z.int(),
});

const positionSchema = boundedInteger('Position', 1, 2 ** 31 - 1);

export const pageQuerySchema = z.object({
  before: z.coerce.number('Position must be a number').pipe(positionSchema).optional(),
});

export const readMarkSchema = z.object({ position: positionSchema });

export const REPORT_REASONS = ['spam', 'abuse', 'off-topic'] as const;

export const reportReasonSchema = z.enum(REPORT_REASONS, 'Reason must be spam, abuse or off-topic');

export const reportSchema = z.object({
  id: idSchema,
  messageId: idSchema,
  reporterId: idSchema,
  reason: reportReasonSchema,
  createdAt: instantSchema,
  resolved: z.boolean(),
});

/** A message that waits for a moderator, with its open reports. */
export const reviewItemSchema = z.object({
  message: messageSchema,
  reports: z.array(reportSchema),
  senderMutedUntil: instantSchema.nullable(),
});

export const muteRequestSchema = z.object({ hours: boundedInteger('Hours', 1, MAX_MUTE_HOURS) });
export const muteSchema = z.object({ mutedUntil: instantSchema.nullable() });

export const blockedPersonSchema = z.object({
  id: idSchema,
  displayName: z.string().overwrite(tidyName),
});

export type RoomId = z.infer<typeof roomIdSchema>;
export type HiddenNote = z.infer<typeof hiddenNoteSchema>;
export type Room = z.infer<typeof roomSchema>;
export type Message = z.infer<typeof messageSchema>;
export type ReportReason = z.infer<typeof reportReasonSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type Mute = z.infer<typeof muteSchema>;
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;
