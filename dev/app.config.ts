// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import production from '../app.config';

const { name, slug, description, version, userInterfaceStyle, extra } = production;

const config: ExpoConfig = {
  name,
  slug,
  description,
  version,
  userInterfaceStyle,
  extra,
  platforms: ['web'],
  web: { name, output: 'single', favicon: '../assets/identity/favicon.png' },
};

export default config;
