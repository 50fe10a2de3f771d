import {createContext, useContext, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {usePreferences} from '@/shared/preferences/preferencesStore';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palette';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_PALETTE};
const DARK_THEME: Theme = {isDark: true, colors: DARK_PALETTE};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const {theme} = usePreferences().preferences;
  const scheme = theme === 'system' ? systemScheme : theme;
  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

/** For content on a surface that is dark in both themes. */
export function DarkThemeProvider({children}: PropsWithChildren) {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the active theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(defineStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
