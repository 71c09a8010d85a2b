import * as z from 'zod';

export const errorReply = z
  .object({
    error: z.object({
      /** A stable snake_case word for programs, such as `not_found` or `username_taken`. */
      code: z.string(),
      /** A sentence that a collector can act on. */
      message: z.string(),
      /** A message for each field of the request that was wrong. */
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorReply = z.infer<typeof errorReply>;
