import { z } from 'zod';
import {
  messageSchema,
  pageQuerySchema,
  readMarkSchema,
  roomIdSchema,
  roomSchema,
} from '@stargazing/core/chat';
import type { Rooms } from '../services/chat/rooms';
import type { Api } from './access';
import { NO_CONTENT } from './replies';

const params = z.object({ id: roomIdSchema });

export function roomRoutes(api: Api, rooms: Rooms): void {
  api.get(
    '/rooms',
    {
      schema: { summary: 'List rooms, with unread counts', response: { 200: z.array(roomSchema) } },
    },
    ({ person }) => rooms.list(person.profile)
  );

  api.get(
    '/rooms/:id/messages',
    {
      schema: {
        summary: "A room's newest messages, or those before a position, oldest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: z.array(messageSchema) },
      },
    },
    request => rooms.history(request.person.profile, request.params.id, request.query.before)
  );

  api.put(
    '/rooms/:id/read',
    {
      schema: {
        summary: 'Mark a room as read up to a position',
        params,
        body: readMarkSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await rooms.markRead(request.person.profile, request.params.id, request.body.position);
      return reply.code(204).send();
    }
  );
}
