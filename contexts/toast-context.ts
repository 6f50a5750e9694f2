import { createContext, use, useEffect } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastContextValue {
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
  /** Keeps toasts `offset` points above the screen's bottom edge. Returns the undo function. */
  addBottomOffset: (offset: number) => () => void;
}

export const ToastContext = createContext<ToastContextValue | null>(null);

export function useToast(): ToastContextValue {
  const context = use(ToastContext);
  if (!context) throw new Error('useToast must be called inside UiProvider');
  return context;
}

/** Keeps toasts above a bar whose top is `offset` points from the screen's bottom edge. */
export function useToastOffset(offset: number): void {
  const { addBottomOffset } = useToast();
  useEffect(() => addBottomOffset(offset), [addBottomOffset, offset]);
}
