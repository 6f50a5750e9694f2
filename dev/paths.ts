import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Optional. Holds third-party files that are not committed: `photos/` and the basemap in `data/`. */
export const DEMO_ASSET_DIRECTORY = path.resolve(
  PROJECT_ROOT,
  process.env.DEMO_ASSET_DIRECTORY ?? '../shared',
);
