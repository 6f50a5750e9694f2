import { createContext, useEffect } from 'react';

import { useRequiredContext } from './required-context';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastContextValue {
  /** Replaces the visible toast. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Keeps toasts `offset` points above the screen's bottom edge. Returns the undo function. */
  addBottomOffset: (offset: number) => () => void;
}

export const ToastContext = createContext<ToastContextValue | null>(null);

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Keeps toasts above a bar whose top is `offset` points from the screen's bottom edge. */
export function useToastOffset(offset: number): void {
  const { addBottomOffset } = useToast();
  useEffect(() => addBottomOffset(offset), [addBottomOffset, offset]);
}
