import {createServiceContext} from '@hooks/createServiceContext';
import type {SessionRepository} from '../services/createSessionRepository';

export const [SessionRepositoryProvider, useSessionRepository] =
  createServiceContext<SessionRepository>('SessionRepository');
