import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';

import { ThemeProvider } from './theme-provider';
import { ToastProvider } from './toast-provider';

/** Sheets render here, so every context that their content uses must be provided above it. */
export function UiProvider({ children }: PropsWithChildren) {
  return (
    <ThemeProvider>
      <ToastProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
