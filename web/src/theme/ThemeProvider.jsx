import {MantineProvider} from '@mantine/core';
import {useColorScheme} from '@mantine/hooks';
import {selectSettings} from '@smetka/core/redux/reducers/settingsSlice';
import {useSelector} from 'react-redux';
import {resolveCssVariables} from './cssVariables';
import {theme} from './theme';
import '@mantine/core/styles.layer.css';
import './fonts.css';
import './global.css';

const ThemeProvider = ({children}) => {
  const settings = useSelector(selectSettings);
  const systemScheme = useColorScheme(undefined, {
    getInitialValueInEffect: false,
  });
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme={
        settings.theme === 'system' ? systemScheme : settings.theme
      }>
      {children}
    </MantineProvider>
  );
};

export default ThemeProvider;
