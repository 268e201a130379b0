import {z} from 'zod';

const previewOptionsSchema = z.object({
  platform: z.enum(['android', 'ios']).default('android'),
  /** The status on a fresh device. */
  microphone: z.enum(['granted', 'denied', 'blocked']).default('denied'),
  /** The time on a fresh device, in ISO 8601. */
  startedAt: z.iso.datetime({offset: true, local: true}).optional(),
  /** Simulated seconds per real second. 0 holds time still. */
  speed: z.coerce.number().nonnegative().default(1),
  /** Written to a fresh device before the first render. */
  sampleData: z.enum(['weeks', 'busyDay']).optional(),
  /** Draws the status and home bars and reports their safe-area insets. */
  systemBars: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = new URLSearchParams(queryString);
  const options: Record<string, string> = {};
  parameters.forEach((value, name) => {
    options[name] = value;
  });
  return previewOptionsSchema.parse(options);
}
