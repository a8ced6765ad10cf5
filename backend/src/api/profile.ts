import { newProfileSchema, profileChangesSchema, profileSchema } from '@stargazing/core/schemas';
import { profileRequired } from '../errors';
import type { People } from '../services/accounts/people';
import { routesFor, type Api } from './access';
import { NO_CONTENT } from './replies';

const response = { 200: profileSchema };

export function profileRoutes(api: Api, people: People): void {
  routesFor(api, 'account', scope => {
    scope.post(
      '/profile',
      { schema: { summary: 'Make the profile', body: newProfileSchema, response } },
      ({ session, body }) => people.create(session.accountId, body)
    );

    scope.get('/profile', { schema: { summary: 'Read the profile', response } }, async request => {
      if (!request.person) {
        throw profileRequired(404);
      }
      return request.person.profile;
    });

    scope.delete(
      '/profile',
      { schema: { summary: 'Delete the account', response: NO_CONTENT } },
      async ({ session }, reply) => {
        await people.deleteAccount(session.accountId);
        return reply.code(204).send();
      }
    );
  });

  routesFor(api, 'person', scope => {
    scope.patch(
      '/profile',
      { schema: { summary: 'Change the profile', body: profileChangesSchema, response } },
      ({ person, body }) => people.update(person.profile.id, body)
    );
  });
}
