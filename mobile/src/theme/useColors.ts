import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '../stores/preferences';
import { type Colors, darkColors, lightColors } from './colors';

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  return (preference === 'system' ? systemScheme : preference) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
