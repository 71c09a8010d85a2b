import * as z from 'zod';
import type { Feature } from '../../http/feature';
import { Refusal } from '../../http/refusal';

export const healthRoutes: Feature = async (app, { database }) => {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await database.call(null, 'viewer_id', []).catch(() => {
        throw new Refusal(503, 'unavailable', 'The database does not answer.');
      });
      return { status: 'ok' as const };
    },
  );
};
