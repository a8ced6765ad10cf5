import { z } from 'zod';
import {
  coordinatesSchema,
  idSchema,
  locationChangesSchema,
  locationSchema,
  newLocationSchema,
} from '@stargazing/core/schemas';
import type { Locations } from '../services/sites/locations';
import type { Api } from './access';
import { NO_CONTENT } from './replies';

const params = z.object({ id: idSchema });
const response = { 200: locationSchema };

export function locationRoutes(api: Api, locations: Locations): void {
  api.get(
    '/locations',
    {
      schema: {
        summary: 'List sites, with tonight at each',
        response: { 200: z.array(locationSchema) },
      },
      // Built from typed rows. Checking twenty of them again would cost more than building them.
      serializerCompiler: () => JSON.stringify,
    },
    ({ person }) => locations.list(person)
  );

  api.post(
    '/locations',
    {
      schema: {
        summary: 'Save a site',
        body: newLocationSchema,
        response: { 201: locationSchema },
      },
    },
    async ({ person, body }, reply) => reply.code(201).send(await locations.add(person, body))
  );

  api.put(
    '/locations/current',
    { schema: { summary: 'Set or move the Current row', body: coordinatesSchema, response } },
    ({ person, body }) => locations.moveCurrent(person, body)
  );

  api.delete(
    '/locations/current',
    { schema: { summary: 'Forget the Current row', response: NO_CONTENT } },
    async ({ person }, reply) => {
      await locations.forgetCurrent(person);
      return reply.code(204).send();
    }
  );

  api.patch(
    '/locations/:id',
    {
      schema: { summary: "Change a site's details", params, body: locationChangesSchema, response },
    },
    request => locations.edit(request.person, request.params.id, request.body)
  );

  api.delete(
    '/locations/:id',
    { schema: { summary: 'Delete a site', params, response: NO_CONTENT } },
    async (request, reply) => {
      await locations.remove(request.person, request.params.id);
      return reply.code(204).send();
    }
  );
}
