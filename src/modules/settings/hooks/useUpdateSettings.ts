import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/showToast';
import {runAndReport} from '@helpers/runAndReport';
import {useCrashSink} from '@hooks/useCrashSink';
import type {Settings} from '../types/Settings';
import {useSettingsRepository} from './useSettingsRepository';

/** Returns a function that saves `changes`, or shows a toast if it cannot. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const {t} = useTranslation();
  const settingsRepository = useSettingsRepository();
  const crashSink = useCrashSink();

  return useCallback(
    changes => {
      const isSaved = runAndReport(crashSink, () =>
        settingsRepository.updateSettings(changes),
      );
      if (!isSaved) {
        showToast('error', t('settings.saveFailed'));
      }
    },
    [settingsRepository, crashSink, t],
  );
}
