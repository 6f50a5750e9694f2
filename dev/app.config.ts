import path from 'node:path';

import { getConfig } from 'expo/config';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends the root config. Native settings are omitted, because dev/ serves only JavaScript. */
export default function createDevAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: rootConfig } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = rootConfig;

  return {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    experiments,
    platforms: ['ios', 'android', 'web'],
  };
}
