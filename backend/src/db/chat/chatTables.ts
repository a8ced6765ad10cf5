import type { Generated } from 'kysely';
import type { ReportReason, RoomId } from '@stargazing/core/chat';

export interface ChatTables {
  /** Made by a room's first message. The list of rooms is fixed in core. */
  rooms: { id: RoomId; lastPosition: number };
  messages: {
    id: Generated<string>;
    roomId: RoomId;
    position: number;
    senderId: string | null;
    deletedSenderId: Generated<string | null>;
    clientId: string;
    text: string;
    createdAt: string;
    hidden: Generated<boolean>;
    awaitsReview: Generated<boolean>;
  };
  reports: {
    id: Generated<string>;
    messageId: string;
    reporterId: string;
    reason: ReportReason;
    createdAt: string;
    resolved: Generated<boolean>;
  };
  /** The mute of a deleted account, until it ends. The key is this row's alone. */
  keptMutes: { hashKey: string; emailHash: string; mutedUntil: string };
  /** The last position that a person has seen in a room. */
  readMarks: { profileId: string; roomId: RoomId; position: number };
}
