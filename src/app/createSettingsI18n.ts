import type {i18n as I18n} from 'i18next';
import {merge} from 'rxjs';
import type {ValueObservable} from '@helpers/ValueObservable';
import {createI18n} from '@locales/createI18n';
import {resolveLanguage} from '@modules/settings/helpers/resolveLanguage';
import type {Settings} from '@modules/settings/types/Settings';
import type {NativeServices} from '@nativeModules/NativeServices';

/** Returns translations that follow the language setting and the system language. */
export function createSettingsI18n(
  settings$: ValueObservable<Settings>,
  {appLifecycle, deviceInfo}: NativeServices,
): I18n {
  const getLanguage = () =>
    resolveLanguage(settings$.getValue().locale, deviceInfo.getLanguageCodes());
  const i18n = createI18n(getLanguage());
  merge(settings$, appLifecycle.isForeground$).subscribe(() => {
    const language = getLanguage();
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
  return i18n;
}
