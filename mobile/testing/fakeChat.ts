import { MESSAGE_PAGE_SIZE, ROOM_IDS, ROOM_TITLES, sendFrameSchema } from '@stargazing/core/chat';
import type { Message, ReviewItem } from '@stargazing/core/chat';
import { toIso } from '@stargazing/core/time';
import { aProfile, FakeServer } from './fakeServer';

export const BEN = { id: '0b000000-0000-4000-8000-000000000001', displayName: 'Ben' };

/** The fake server with chat: its socket echoes each `send` as a `message`. */
export class FakeChat extends FakeServer {
  readonly messages: Message[] = [];
  queue: ReviewItem[] = [];
  private readonly readMarks = new Map<string | undefined, number>();

  constructor() {
    super();
    this.onFrame('join', ({ roomId }) => this.emit({ type: 'joined', roomId }));
    this.onFrame('send', frame => this.echo(frame));
    this.onFrame('report', ({ messageId }) =>
      this.emit({ type: 'reported', messageId, awaitsReview: true })
    );

    this.on('GET /rooms', () =>
      ROOM_IDS.map((id, index) => ({
        id,
        title: ROOM_TITLES[id],
        order: index + 1,
        lastPosition: this.messages.length,
        ownHidden: this.messages
          .filter(
            ({ roomId, senderId, state }) =>
              roomId === id && senderId === this.profile?.id && state === 'hidden'
          )
          .map(message => ({ ...message, messageId: message.id, awaitsReview: true })),
        unreadCount: this.visibleIn(id).filter(
          ({ senderId, position }) =>
            senderId !== this.profile?.id && position > (this.readMarks.get(id) ?? 0)
        ).length,
      }))
    );
    this.on('GET /rooms/:id/messages', ({ params, query }) =>
      this.visibleIn(params.id)
        .filter(({ position }) => position < Number(query.before ?? Infinity))
        .slice(-MESSAGE_PAGE_SIZE)
    );
    this.on('PUT /rooms/:id/read', ({ params, body }) => {
      this.readMarks.set(params.id, Number(body.position));
    });
    this.on('GET /blocks', () => [BEN].filter(({ id }) => this.profile?.blockedIds.includes(id)));
    this.on('PUT /blocks/:id', () => this.setBlocked([BEN.id]));
    this.on('DELETE /blocks/:id', () => this.setBlocked([]));
    this.on('GET /moderation/reports', () => this.queue);
    this.on('POST /moderation/messages/:id/:decision', ({ params }) => {
      this.queue = this.queue.filter(({ message }) => message.id !== params.id);
      this.setHidden(params.id, params.decision === 'hide');
    });
  }

  /** Adds a message to history without telling the app. It is Ben's, in General, unless given. */
  store(text: string, fields: Partial<Message> = {}): Message {
    const position = this.messages.length + 1;
    const message: Message = {
      id: `0c000000-0000-4000-8000-${String(position).padStart(12, '0')}`,
      roomId: 'general',
      position,
      senderId: BEN.id,
      deletedSenderId: null,
      senderName: BEN.displayName,
      clientId: `sent-${position}`,
      text,
      createdAt: toIso(Date.now()),
      state: 'visible',
      reportCount: 0,
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  post(text: string, fields?: Partial<Message>): Message {
    const message = this.store(text, fields);
    this.emit({ type: 'message', ...message });
    return message;
  }

  echo(frame: unknown): void {
    const { type, text, ...sent } = sendFrameSchema.parse(frame);
    const earlier = this.messages.find(({ clientId }) => clientId === sent.clientId);
    const sender = { senderId: this.profile?.id, senderName: this.profile?.displayName };
    this.emit({ type: 'message', ...(earlier ?? this.store(text, { ...sent, ...sender })) });
  }

  setHidden(messageId: string | undefined, hidden: boolean): void {
    for (const message of this.messages.filter(({ id }) => id === messageId)) {
      message.state = hidden ? 'hidden' : 'visible';
      const { roomId } = message;
      this.emit(hidden ? { type: 'hidden', roomId, messageId } : { type: 'restored', ...message });
    }
  }

  sends() {
    return this.frames.filter(({ type }) => type === 'send');
  }

  private setBlocked(blockedIds: string[]): void {
    this.profile = aProfile({ ...this.profile, blockedIds });
  }

  private visibleIn(room: string | undefined): Message[] {
    return this.messages.filter(
      ({ roomId, state, senderId }) =>
        roomId === room &&
        (state === 'visible' || this.profile?.isModerator) &&
        !this.profile?.blockedIds.includes(senderId ?? '')
    );
  }
}
