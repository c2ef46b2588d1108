import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nManager } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { SheetHost } from './components/ui/SheetHost';
import { ToastHost } from './components/ui/ToastHost';
import { navigationRef } from './navigation/navigationRef';
import { buildNavigationTheme, buildPaperTheme } from './theme/libraryThemes';
import { useColors, useIsDark } from './theme/useColors';

export function AppProviders({ children }: { children: ReactNode }) {
  const colors = useColors();
  const isDark = useIsDark();
  const paperTheme = useMemo(() => buildPaperTheme(colors, isDark), [colors, isDark]);
  const navigationTheme = useMemo(() => buildNavigationTheme(colors, isDark), [colors, isDark]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme}>
              <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme}
                direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
              >
                {/* Inside the container, so that the content of a sheet can navigate. */}
                <SheetHost>{children}</SheetHost>
              </NavigationContainer>
              <ToastHost />
              <StatusBar style={isDark ? 'light' : 'dark'} />
            </PaperProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
