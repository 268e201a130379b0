import {z} from 'zod';

export const crashReportSchema = z.object({
  id: z.string(),
  occurredAt: z.iso.datetime(),
  error: z.string(),
  stack: z.string().nullable(),
  appVersion: z.string(),
  os: z.string(),
});

export type CrashReport = z.infer<typeof crashReportSchema>;
