import { z } from 'zod';
import { SAMPLES } from '../sample/sample-log';
import { PERMISSIONS } from '../stand-ins/scripted-location';

const optionsSchema = z.object({
  sample: z
    .preprocess(value => (value === '' ? 'hybrid' : value), z.enum(SAMPLES))
    .optional(),
  permission: z.enum(PERMISSIONS).default('granted'),
  speed: z.coerce.number().min(1).max(1000).default(1),
  /** Hours by which to move the clock. */
  clock: z.coerce.number().default(0),
  writes: z.literal('fail').optional()
});

export type Options = z.infer<typeof optionsSchema>;

/** Shows a mistyped option on the page, instead of running without it. */
export function readOptions(search: string): Options {
  const { data, error } = optionsSchema.safeParse(
    Object.fromEntries(new URLSearchParams(search))
  );
  if (data) return data;
  document.body.innerText = z.prettifyError(error);
  throw error;
}
