import * as z from 'zod';

export const serverForm = z.object({
  server: z
    .string()
    .trim()
    .overwrite((address) =>
      (address.includes('://') ? address : `https://${address}`).replace(
        /(\b\/app(\/.*)?|\/+)$/,
        '',
      ),
    )
    .regex(
      /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i,
      'Enter an address like https://tapes.example.org',
    )
    .refine((address) => __DEV__ || /^https:/i.test(address), 'The app needs an https:// address.'),
});
