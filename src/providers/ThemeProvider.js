import {selectSettings} from '@smetka/core/redux/reducers/settingsSlice';
import {COLORS} from '@smetka/core/tokens';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {ThemeContext} from '~theme/useTheme';

const LIGHT_THEME = {colors: COLORS.light, isDark: false};
const DARK_THEME = {colors: COLORS.dark, isDark: true};

const ThemeProvider = ({children}) => {
  const systemScheme = useColorScheme();
  const setting = useSelector(state => selectSettings(state).theme);
  const scheme = setting === 'system' ? systemScheme : setting;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
