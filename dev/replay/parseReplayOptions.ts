import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {settingsSchema} from '@modules/settings/types/Settings';

const USAGE =
  "npm run -s replay -- <audio-file> --output-directory <dir> [--started-at <ISO time>] [--metering-mode rms|peak] [--settings '<JSON>'] [--kill-at-ms <n>] [--export]";

const ARGUMENT_TYPES = {
  'output-directory': {type: 'string'},
  'started-at': {type: 'string'},
  'metering-mode': {type: 'string'},
  settings: {type: 'string'},
  'kill-at-ms': {type: 'string'},
  export: {type: 'boolean'},
} as const;

const argumentSchema = z.object({
  'output-directory': z.string({error: 'Required'}).min(1, 'Must not be empty'),
  'started-at': z.iso.datetime({offset: true, local: true}).optional(),
  'metering-mode': z.enum(['rms', 'peak']).default('rms'),
  settings: z
    .string()
    .transform(parseJson)
    .pipe(settingsSchema.partial().strict())
    .default({}),
  'kill-at-ms': z
    .string()
    .regex(/^\d+$/, 'Must be a non-negative integer')
    .transform(Number)
    .optional(),
  export: z.boolean().default(false),
});

export type ReplayOptions = ReturnType<typeof parseReplayOptions>;

/** Relative paths are resolved against `baseDirectory`. */
export function parseReplayOptions(args: string[], baseDirectory: string) {
  const {positionals, values} = parseArgs({
    args: escapeLeadingDashes(args),
    options: ARGUMENT_TYPES,
    allowPositionals: true,
  });
  const [audioPath] = positionals;
  if (!audioPath || positionals.length > 1) {
    throw new Error(
      `Expected 1 audio file, received ${positionals.length}. Usage: ${USAGE}`,
    );
  }
  const {data, error} = argumentSchema.safeParse(values);
  if (error) {
    const messages = error.issues.map(
      issue => `--${issue.path.join(' ')}: ${issue.message}`,
    );
    throw new Error(messages.join('; '));
  }
  return {
    audioPath: path.resolve(baseDirectory, audioPath),
    outputDirectory: path.resolve(baseDirectory, data['output-directory']),
    startedAtMs: new Date(data['started-at'] ?? Date.now()).getTime(),
    meteringMode: data['metering-mode'],
    settings: data.settings,
    killAtMs: data['kill-at-ms'],
    shouldExport: data.export,
  };
}

/** The command has no short options, so `-name` is a relative path. */
function escapeLeadingDashes(args: string[]): string[] {
  return args.map(arg => (/^-[^-]/.test(arg) ? `./${arg}` : arg));
}

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue({code: 'custom', message: String(error)});
    return z.NEVER;
  }
}
