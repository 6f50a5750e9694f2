import { useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/tokens';
import { ToastContext } from '@/contexts/toast-context';
import type { ToastOptions } from '@/contexts/toast-context';
import { announceMessage } from '@/services/announcements';

import { Toast } from './toast';

const SHORT_TIMEOUT_MS = 3_500;
const LONG_TIMEOUT_MS = 8_000;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bars, setBars] = useState<{ offset: number }[]>([]);
  const tabBarOffset = useSafeAreaInsets().bottom + SIZES.button;
  const bottom = Math.max(tabBarOffset, ...bars.map((bar) => bar.offset)) + SPACING.md;

  // Consumers list these functions as effect dependencies, so their identity must not change.
  const contextValue = useMemo(
    () => ({
      showToast: (options: ToastOptions) => {
        announceMessage(options.message);
        setToast({ ...options });
      },
      hideToast: () => setToast(null),
      addBottomOffset: (offset: number) => {
        const addedBar = { offset };
        setBars((currentBars) => [...currentBars, addedBar]);
        return () => setBars((currentBars) => currentBars.filter((bar) => bar !== addedBar));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={contextValue}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom }]}>
          <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
