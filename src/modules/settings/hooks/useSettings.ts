import {useObservableValue} from '@hooks/useObservableValue';
import type {Settings} from '../types/Settings';
import {useSettingsRepository} from './useSettingsRepository';

export function useSettings(): Settings {
  return useObservableValue(useSettingsRepository().settings$);
}
