import { z } from 'zod';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
