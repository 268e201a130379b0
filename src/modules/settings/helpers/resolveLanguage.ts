import {LANGUAGES, type Language} from '@locales/languages';
import type {Settings} from '../types/Settings';

export function resolveLanguage(
  locale: Settings['locale'],
  systemLanguageCodes: string[],
): Language {
  if (locale !== 'system') {
    return locale;
  }
  const [language = 'en'] = systemLanguageCodes.flatMap(code =>
    LANGUAGES.filter(supportedLanguage => supportedLanguage === code),
  );
  return language;
}
