import {createServiceContext} from '@hooks/createServiceContext';
import type {AudioFiles} from '../services/createAudioFiles';

export const [AudioFilesProvider, useAudioFiles] =
  createServiceContext<AudioFiles>('AudioFiles');
