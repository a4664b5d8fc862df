import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {
  selectSettings,
  updateSettings,
} from '../../redux/reducers/settingsSlice.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {useSaveChanges} from '../useSaveChanges.js';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  {value: 'ru', label: 'Русский'},
  {value: 'en', label: 'English'},
];

/** Returns `{name, label, value, options, onChange}` for the device's theme and language, and the account's document language. */
export function usePreferences() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const saveChanges = useSaveChanges();
  const settings = useSelector(selectSettings);
  const account = useSelector(selectAccount);
  const systemOption = {
    value: 'system',
    label: t('account.preferences.system'),
  };

  return [
    {
      name: 'theme',
      label: t('account.preferences.theme'),
      value: settings.theme,
      options: [
        systemOption,
        {value: 'light', label: t('account.preferences.light')},
        {value: 'dark', label: t('account.preferences.dark')},
      ],
      onChange: theme => dispatch(updateSettings({theme})),
    },
    {
      name: 'language',
      label: t('account.preferences.language'),
      value: settings.language,
      options: [systemOption, ...LANGUAGE_OPTIONS],
      onChange: language => dispatch(updateSettings({language})),
    },
    {
      name: 'documentLanguage',
      label: t('account.preferences.documentLanguage'),
      value: account.language,
      options: LANGUAGE_OPTIONS,
      onChange: language =>
        saveChanges([createUpdate('accounts', account, {language})]),
    },
  ];
}
