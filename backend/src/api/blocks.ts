import { z } from 'zod';
import { blockedPersonSchema } from '@stargazing/core/chat';
import { idSchema } from '@stargazing/core/schemas';
import type { Blocks } from '../services/chat/blocks';
import type { Api } from './access';
import { NO_CONTENT } from './replies';

const params = z.object({ id: idSchema.toLowerCase() });

export function blockRoutes(api: Api, blocks: Blocks): void {
  api.get(
    '/blocks',
    { schema: { summary: 'List blocked people', response: { 200: z.array(blockedPersonSchema) } } },
    ({ person }) => blocks.list(person.profile)
  );

  api.put(
    '/blocks/:id',
    { schema: { summary: "Stop seeing a person's messages", params, response: NO_CONTENT } },
    async (request, reply) => {
      await blocks.add(request.person.profile.id, request.params.id);
      return reply.code(204).send();
    }
  );

  api.delete(
    '/blocks/:id',
    { schema: { summary: 'Unblock a person', params, response: NO_CONTENT } },
    async (request, reply) => {
      await blocks.remove(request.person.profile.id, request.params.id);
      return reply.code(204).send();
    }
  );
}
