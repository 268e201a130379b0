export const MAX_TAG_LABEL_LENGTH = 30;

export const BUILT_IN_TAG_IDS = [
  'footsteps',
  'furnitureDragging',
  'childrenRunning',
] as const;

export interface Tag {
  id: string;
  label: string;
  builtIn: boolean;
  order: number;
}

export type TagLabelError = 'empty' | 'tooLong' | 'duplicate';
