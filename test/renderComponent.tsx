import './setUpRendering';
import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {ModalHost} from '@components/ModalHost';
import {ThemeProvider} from '@components/ThemeProvider';
import {createI18n} from '@locales/createI18n';

/** Renders a component that needs the theme and translations, but no services. */
export function renderComponent(element: ReactElement) {
  const i18n = createI18n('en');

  function Providers({children}: PropsWithChildren) {
    return (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <ModalHost>{children}</ModalHost>
        </ThemeProvider>
      </I18nextProvider>
    );
  }

  return {...render(element, {wrapper: Providers}), i18n};
}
