import {createServiceContext} from '@hooks/createServiceContext';
import type {IncidentRepository} from '../services/createIncidentRepository';

export const [IncidentRepositoryProvider, useIncidentRepository] =
  createServiceContext<IncidentRepository>('IncidentRepository');
