import { z } from 'zod';
import { muteRequestSchema, muteSchema, reviewItemSchema } from '@stargazing/core/chat';
import { idSchema } from '@stargazing/core/schemas';
import { ApiError } from '../errors';
import type { Moderation } from '../services/chat/moderation';
import type { Api } from './access';
import { NO_CONTENT } from './replies';

const params = z.object({ id: idSchema.toLowerCase() });

const DECISIONS = [
  { action: 'hide', hidden: true, summary: 'Hide a message and close its reports' },
  { action: 'restore', hidden: false, summary: 'Show a message and close its reports' },
];

export function moderationRoutes(scope: Api, moderation: Moderation): void {
  void scope.register(async (api: Api) => {
    api.addHook('preValidation', async ({ person }) => {
      if (!person.profile.isModerator) {
        throw new ApiError(403, 'forbidden', 'Only moderators can do that');
      }
    });

    api.get(
      '/moderation/reports',
      {
        schema: {
          summary: 'List reported messages that await a moderator',
          response: { 200: z.array(reviewItemSchema) },
        },
      },
      () => moderation.queue()
    );

    for (const { action, hidden, summary } of DECISIONS) {
      api.post(
        `/moderation/messages/:id/${action}`,
        { schema: { summary, params, response: NO_CONTENT } },
        async (request, reply) => {
          await moderation.review(request.params.id, { hidden });
          return reply.code(204).send();
        }
      );
    }

    api.get(
      '/moderation/mutes/:id',
      {
        schema: {
          summary: "Read when a person's mute ends",
          params,
          response: { 200: muteSchema },
        },
      },
      request => moderation.muteOf(request.params.id)
    );

    api.put(
      '/moderation/mutes/:id',
      {
        schema: {
          summary: 'Mute a person for some hours from now',
          params,
          body: muteRequestSchema,
          response: { 200: muteSchema },
        },
      },
      request => moderation.mute(request.person.profile.id, request.params.id, request.body.hours)
    );

    api.delete(
      '/moderation/mutes/:id',
      { schema: { summary: "End a person's mute", params, response: { 200: muteSchema } } },
      request => moderation.unmute(request.params.id)
    );
  });
}
