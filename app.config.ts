import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Weekly Journal',
  slug: 'weekly-journal',
  scheme: 'weeklyjournal',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.weeklyjournal', supportsTablet: true },
  android: { package: 'app.weeklyjournal', allowBackup: false },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: ['expo-router'],
};

export default config;
