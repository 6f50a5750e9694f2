import type { PropsWithChildren } from 'react';

import { SheetProvider } from './sheet/sheet-provider';
import { ThemeProvider } from './theme-provider';
import { ToastProvider } from './toast-provider';

/** Sheets render here, so every context that their content uses must be provided above it. */
export function UiProvider({ children }: PropsWithChildren) {
  return (
    <ThemeProvider>
      <ToastProvider>
        <SheetProvider>{children}</SheetProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
