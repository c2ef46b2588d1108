import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mizan',
  slug: 'mizan',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
