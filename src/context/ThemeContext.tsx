import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeMode } from '../domain/settings';
import { darkColors, lightColors, type ThemeColors } from '../theme/colors';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

const ThemeContext = createContext<Theme>(LIGHT_THEME);

interface ThemeProviderProps {
  themeMode: ThemeMode;
  children: ReactNode;
}

export function ThemeProvider({ themeMode, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
