import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createGooglePay } from '@/components/adapters/google-pay';
import { createCardTokenizer } from '@/services/card-tokenizer';
import { parseConfig } from '@/services/config';
import { connectFirebase } from '@/services/firebase';
import { createQueryClient } from '@/services/query-client';
import type { AppDependencies } from '@/types/dependencies';

const config = parseConfig(Constants.expoConfig?.extra?.environment ?? {});

const dependencies: AppDependencies = {
  config,
  connection: connectFirebase(config.firebase),
  queryClient: createQueryClient(),
  getNow: () => new Date(),
  cardTokenizer: createCardTokenizer(config.gatewayUrl),
  googlePay: createGooglePay(config.googlePay),
};

registerRootComponent(() => createElement(Root, { dependencies }));
