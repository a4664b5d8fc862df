import {createElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider as StoreProvider} from 'react-redux';
import {AdaptersContext} from './hooks/useAdapters.js';

/** Makes the result of `createCore` available to the hooks of this package. */
export function CoreProvider({core, children}) {
  const withAdapters = createElement(
    AdaptersContext,
    {value: core.adapters},
    children,
  );
  const withTranslations = createElement(
    I18nextProvider,
    {i18n: core.i18n},
    withAdapters,
  );
  return createElement(StoreProvider, {store: core.store}, withTranslations);
}
