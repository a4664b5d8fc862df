import {createContext, useContext} from 'react';

export const ThemeContext = createContext(null);

/** Returns `{colors, isDark}`. `colors` is one palette of @smetka/core/tokens. */
const useTheme = () => useContext(ThemeContext);

export default useTheme;
