// Lets this file import TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import production from '../app.config';

const { name, slug, description, version, userInterfaceStyle, extra } = production;

// Expo would resolve a relative path from the working directory.
const favicon = path.join(__dirname, '../assets/identity/favicon.png');

const config: ExpoConfig = {
  name,
  slug,
  description,
  version,
  userInterfaceStyle,
  extra,
  platforms: ['web'],
  web: { name, output: 'single', favicon },
};

export default config;
