import { buildSync } from 'esbuild';

import { FUNCTIONS_BUILD_OPTIONS } from './build-options';

buildSync({ ...FUNCTIONS_BUILD_OPTIONS, logLevel: 'info' });
