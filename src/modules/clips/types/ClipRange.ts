import {z} from 'zod';

const frameLocationSchema = z.object({
  frameIndex: z.int().nonnegative(),
  byteOffset: z.int().nonnegative(),
});

export const clipRangeSchema = z.object({
  captureId: z.string(),
  /** A known frame at or before startFrameIndex, where reading begins. */
  seekLocation: frameLocationSchema,
  startFrameIndex: z.int().nonnegative(),
  /** Exclusive. It can lie past the end of the capture. */
  endFrameIndex: z.int().nonnegative(),
  /** The position of the incident's start in the clip. */
  preRollMs: z.number().nonnegative(),
});

export type FrameLocation = z.infer<typeof frameLocationSchema>;
export type ClipRange = z.infer<typeof clipRangeSchema>;
