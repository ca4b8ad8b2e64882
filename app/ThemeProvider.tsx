import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { setSystemScheme } from '@/components/ui/systemScheme';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';
import { useSetting } from '@/stores/settings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSetting('theme');
  const theme = THEMES[chosen === 'system' ? system : chosen];
  useEffect(() => void setBackgroundColorAsync(theme.canvas), [theme]);
  useEffect(() => setSystemScheme(chosen), [chosen]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
