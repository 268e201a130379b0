import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '@components/Divider';
import {Icon} from '@components/Icon';
import {RowText} from '@components/RowText';
import {TouchableRow} from '@components/TouchableRow';
import type {Language} from '@locales/languages';
import {useSettings} from '../hooks/useSettings';
import {useUpdateSettings} from '../hooks/useUpdateSettings';
import {settingsSchema} from '../types/Settings';
import {SettingsSection} from './SettingsSection';

/** Not translated, so that a user can find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', ko: '한국어'};

export function LanguageSection() {
  const {t} = useTranslation();
  const {locale: selectedLocale} = useSettings();
  const updateSettings = useUpdateSettings();
  const labels = {system: t('settings.language.system'), ...LANGUAGE_NAMES};

  return (
    <SettingsSection title={t('settings.language.title')}>
      <View role="radiogroup">
        {settingsSchema.shape.locale.options.map((locale, index) => {
          const isSelected = locale === selectedLocale;
          return (
            <Fragment key={locale}>
              {index > 0 && <Divider />}
              <TouchableRow
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={labels[locale]}
                onPress={() => updateSettings({locale})}>
                <RowText title={labels[locale]} />
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={isSelected ? 'brand' : 'secondary'}
                />
              </TouchableRow>
            </Fragment>
          );
        })}
      </View>
    </SettingsSection>
  );
}
