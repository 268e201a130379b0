import {createServiceContext} from '@hooks/createServiceContext';
import type {TagRepository} from '../services/createTagRepository';

export const [TagRepositoryProvider, useTagRepository] =
  createServiceContext<TagRepository>('TagRepository');
