import type { ExpoConfig } from 'expo/config';

/** These values are public: they are embedded in the app, where `services/config.ts` parses them. */
const environment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('TAKEWELL_')),
);

const config: ExpoConfig = {
  name: 'Takewell',
  slug: 'takewell',
  version: '1.0.0',
  scheme: 'takewell',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { environment },
};

export default config;
