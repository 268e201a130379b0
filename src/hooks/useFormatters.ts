import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from '@helpers/createFormatters';

export function useFormatters(): Formatters {
  // useTranslation returns a new `i18n` wrapper after each language change.
  const {i18n} = useTranslation();
  return useMemo(() => createFormatters(i18n), [i18n]);
}
