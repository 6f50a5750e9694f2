import './layout.css';
import './controls.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { queryClient } from './api';
import { ConsolePage } from './console-page';

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <ConsolePage />
  </QueryClientProvider>,
);
