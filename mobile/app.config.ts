import type { ExpoConfig } from 'expo/config';
import brand from './constants/brand.json';

const config: ExpoConfig = {
  name: 'Relevo',
  slug: 'relevo',
  version: '1.0.0',
  scheme: 'relevo',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand.navy },
};

export default config;
