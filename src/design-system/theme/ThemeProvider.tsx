import { createContext, use, type ReactNode } from 'react';

import type { ColorScheme } from '../tokens/colors';
import { themes, type Theme } from './themes';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
