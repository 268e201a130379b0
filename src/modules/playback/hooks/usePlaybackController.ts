import {createServiceContext} from '@hooks/createServiceContext';
import type {PlaybackController} from '../types/PlaybackController';

export const [PlaybackControllerProvider, usePlaybackController] =
  createServiceContext<PlaybackController>('PlaybackController');
