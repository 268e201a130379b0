import {createServiceContext} from '@hooks/createServiceContext';
import type {SettingsRepository} from '../services/createSettingsRepository';

export const [SettingsRepositoryProvider, useSettingsRepository] =
  createServiceContext<SettingsRepository>('SettingsRepository');
