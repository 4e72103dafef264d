import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSetting } from '@/entities/settings';
import { palettes } from '@/shared/config/tokens';
import { SchemeContext, ThemeRoot } from '@/shared/ui/theme';
import { ToastHost } from '@/shared/ui/toast';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const choice = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: palettes[scheme].page },
    };
  }, [scheme]);
  return (
    <GestureHandlerRootView>
      <SchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ThemeRoot className="flex-1 bg-page">
            {children}
            <ToastHost />
          </ThemeRoot>
        </ThemeProvider>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}
