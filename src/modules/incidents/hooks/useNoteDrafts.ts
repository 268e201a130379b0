import {createServiceContext} from '@hooks/createServiceContext';
import type {NoteDrafts} from '../services/createNoteDrafts';

export const [NoteDraftsProvider, useNoteDrafts] =
  createServiceContext<NoteDrafts>('NoteDrafts');
