import { z } from 'zod';
import { errorSchema, idSchema } from '../schemas';
import {
  clientIdSchema,
  messageSchema,
  messageTextSchema,
  reportReasonSchema,
  roomIdSchema,
} from './schemas';

export const joinFrameSchema = z.object({ type: z.literal('join'), roomId: roomIdSchema });

export const sendFrameSchema = z.object({
  type: z.literal('send'),
  roomId: roomIdSchema,
  text: messageTextSchema,
  /** The sender's name for this message. Sending it again posts nothing new. */
  clientId: clientIdSchema,
});

export const reportFrameSchema = z.object({
  type: z.literal('report'),
  messageId: idSchema,
  reason: reportReasonSchema,
});

export const chatEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('joined'), roomId: roomIdSchema }),
  messageSchema.extend({ type: z.literal('message') }),
  messageSchema.extend({ type: z.literal('restored') }),
  z.object({
    type: z.literal('hidden'),
    roomId: roomIdSchema,
    messageId: idSchema,
    /** Present when this answers a repeated `send` of a message that has since been hidden. */
    clientId: z.string().optional(),
  }),
  z.object({
    type: z.literal('reported'),
    messageId: idSchema,
    /** False when a moderator has already decided, and this report changes nothing. */
    awaitsReview: z.boolean(),
  }),
  /** To moderators, and to the sender of a hidden message: the review queue has changed. */
  z.object({ type: z.literal('reviewChanged') }),
  /** The receiver has read a room this far, on this device or another. */
  z.object({ type: z.literal('read'), roomId: roomIdSchema, position: z.int() }),
  /** The receiver was muted or unmuted, or has blocked or unblocked someone. */
  z.object({ type: z.literal('accessChanged') }),
  errorSchema.extend({
    type: z.literal('error'),
    /** The type of the frame that was refused. */
    about: z.string().optional(),
    clientId: z.string().optional(),
  }),
]);

export type SendFrame = z.infer<typeof sendFrameSchema>;
export type ReportFrame = z.infer<typeof reportFrameSchema>;
export type ChatRequest = z.infer<typeof joinFrameSchema> | SendFrame | ReportFrame;
export type ChatEvent = z.infer<typeof chatEventSchema>;
