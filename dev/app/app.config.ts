import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mizan Dev',
  slug: 'mizan-dev',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
